import type { ReactNode } from 'react';
import type { Review } from '@galet/contract/api';
import { ChoiceList } from '../../../src/components/common/ChoiceList';
import { Notice } from '../../../src/components/common/Notice';
import { Section } from '../../../src/components/common/Section';
import { useWords } from '../../hooks/useWords';
import { Halves } from '../common/Halves';
import { DeclaredIdentity } from './DeclaredIdentity';
import { PhotoPair } from './PhotoPair';

interface Props {
  review: Review;
  chosenId: string | undefined;
  onChoose(id: string): void;
}

function PhotosOnFile({ review, chosenId }: Props): ReactNode {
  const t = useWords();
  const chosen = review.candidates.find(({ id }) => id === chosenId);
  if (review.candidates.length === 0) {
    return <Notice tone="warning" message={t('reviews.noCandidate')} />;
  }
  if (!chosen) {
    return <Notice message={t('reviews.choose')} />;
  }
  return chosen.photos.length > 0 ? (
    <PhotoPair photos={chosen.photos} />
  ) : (
    <Notice tone="warning" message={t('reviews.noneOnFile')} />
  );
}

/** A recovery: the photos just sent, beside those on file for the account that it may be about. */
export function Comparison(props: Props): ReactNode {
  const t = useWords();
  const { review } = props;
  return (
    <>
      <Halves>
        <Section title={t('reviews.sent')}>
          <PhotoPair photos={review.photos} />
        </Section>
        <Section title={t('reviews.onFile')}>
          <PhotosOnFile {...props} />
        </Section>
      </Halves>
      <DeclaredIdentity review={review} />
      {review.candidates.length > 0 && (
        <Section title={t('reviews.candidates')}>
          <ChoiceList
            label={t('reviews.candidates')}
            value={props.chosenId}
            onChange={props.onChoose}
            choices={review.candidates.map(candidate => ({
              value: candidate.id,
              label: `${candidate.firstName} ${candidate.lastName}`,
              caption: `${candidate.address} · ${candidate.displayPhone}`,
            }))}
          />
        </Section>
      )}
    </>
  );
}
