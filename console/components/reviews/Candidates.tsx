import type { ReactNode } from 'react';
import type { Review } from '@galet/contract/api';
import { ChoiceList } from '../../../src/components/common/ChoiceList';
import { Notice } from '../../../src/components/common/Notice';
import { Section } from '../../../src/components/common/Section';
import { useWords } from '../../hooks/useWords';
import { PhotoPair } from './PhotoPair';

interface Props {
  candidates: Review['candidates'];
  chosenId: string | undefined;
  onChoose(id: string): void;
}

/** The accounts that a recovery may be about. Choosing one shows its photos on file. */
export function Candidates({
  candidates,
  chosenId,
  onChoose,
}: Props): ReactNode {
  const t = useWords();
  const chosen = candidates.find(({ id }) => id === chosenId);

  if (candidates.length === 0) {
    return <Notice tone="warning" message={t('reviews.noCandidate')} />;
  }
  return (
    <>
      <Section title={t('reviews.candidates')}>
        <ChoiceList
          label={t('reviews.candidates')}
          value={chosenId}
          onChange={onChoose}
          choices={candidates.map(candidate => ({
            value: candidate.id,
            label: `${candidate.firstName} ${candidate.lastName}`,
            caption: `${candidate.address} · ${candidate.phone}`,
          }))}
        />
      </Section>
      {chosen && (
        <Section title={t('reviews.onFile')}>
          {chosen.photos.length > 0 ? (
            <PhotoPair photos={chosen.photos} />
          ) : (
            <Notice tone="warning" message={t('reviews.noneOnFile')} />
          )}
        </Section>
      )}
    </>
  );
}
