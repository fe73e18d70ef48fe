import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsentStep } from '../../hooks/onboarding/useConsentStep';
import { Card } from '../common/Card';
import { Tick } from '../common/ChoiceList';
import { CommandButton } from '../common/CommandButton';
import { Column } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { RemoteView } from '../common/RemoteView';
import { Text } from '../common/Text';
import { StepScreen, type StepProps } from './StepScreen';

export function ConsentStep({ applying }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { consent, command, agree } = useConsentStep(applying);
  const [accepted, setAccepted] = useState<string | null>(null);
  const version = consent.data?.version;
  const checked = accepted === version;

  return (
    <StepScreen
      applying={applying}
      step="consent"
      footer={
        version !== undefined && (
          <>
            <ListRow
              role="checkbox"
              checked={checked}
              title={t('onboarding.consent.accept')}
              leading={<Tick checked={checked} />}
              trailing={null}
              onPress={() => setAccepted(checked ? null : version)}
            />
            <CommandButton
              command={command}
              label={t('common.continue')}
              disabled={!checked}
              onPress={() => agree(version)}
            />
          </>
        )
      }
    >
      <RemoteView remote={consent} skeleton={{ blocks: [320], rows: 0 }}>
        {({ sections }) => (
          <Card gap="lg">
            {sections.map(({ title, text }) => (
              <Column key={title} gap="xs">
                <Text variant="button" heading={2}>
                  {title}
                </Text>
                <Text color="secondary">{text}</Text>
              </Column>
            ))}
          </Card>
        )}
      </RemoteView>
    </StepScreen>
  );
}
