import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TERMS } from '@galet/contract/terms';
import { Blockers } from '../../components/closing/Blockers';
import { CommandButton } from '../../components/common/CommandButton';
import { DetailRows } from '../../components/common/DetailRows';
import { HeroCard } from '../../components/common/HeroCard';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { RowSection } from '../../components/common/Section';
import { useDeletionRequest } from '../../hooks/closing/useClosing';
import { useFormat } from '../../hooks/common/useFormat';

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { deletion, command, refusal } = useDeletionRequest();
  return (
    <Screen
      title={t('deletion.title')}
      remote={deletion}
      footer={
        deletion.data?.requestedAt === null && (
          <>
            {refusal && (
              <View role="alert">
                <Notice tone="danger" message={refusal} />
              </View>
            )}
            <CommandButton
              command={command}
              label={t('deletion.submit')}
              variant="danger"
              onPress={() => command.run({ body: {} })}
            />
          </>
        )
      }
    >
      <RemoteView remote={deletion}>
        {({ blockers, requestedAt, erasureOn }) =>
          requestedAt && erasureOn ? (
            <>
              <HeroCard
                icon={CircleCheck}
                tone="success"
                title={t('deletion.confirmed')}
                message={t('deletion.confirmedMessage')}
              />
              <DetailRows
                rows={[
                  {
                    label: t('deletion.requestedAt'),
                    value: format.instant(requestedAt),
                  },
                  {
                    label: t('deletion.erasureOn'),
                    value: format.day(erasureOn),
                  },
                ]}
              />
            </>
          ) : (
            <>
              <Blockers title={t('deletion.blockers')} blockers={blockers} />
              <RowSection title={t('deletion.whatGoes')}>
                <ListRow
                  icon={Eraser}
                  title={t('deletion.atOnce')}
                  caption={t('deletion.atOnceCaption')}
                />
                <ListRow
                  icon={Archive}
                  tone="stone"
                  title={t('deletion.later', { years: TERMS.retentionYears })}
                  caption={t('deletion.laterCaption')}
                />
              </RowSection>
            </>
          )
        }
      </RemoteView>
    </Screen>
  );
}
