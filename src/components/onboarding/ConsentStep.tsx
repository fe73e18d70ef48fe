import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsentStep } from '../../hooks/onboarding/useConsentStep';
import { toast } from '../../utils/toast';
import { Card, RowGroup } from '../common/Card';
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
  const checked = accepted === consent.data?.version;

  return (
    <StepScreen
      applying={applying}
      step="consent"
      footer={
        <CommandButton
          command={command}
          label={t('common.continue')}
          disabled={!consent.data}
          onPress={() =>
            checked ? agree(accepted) : toast.info(t('onboarding.consent.tick'))
          }
        />
      }
    >
      <RemoteView remote={consent} skeleton={{ blocks: [320], rows: 0 }}>
        {({ sections, version }) => (
          <>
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
            <RowGroup>
              <ListRow
                role="checkbox"
                checked={checked}
                title={t('onboarding.consent.accept')}
                leading={<Tick checked={checked} />}
                trailing={null}
                onPress={() => setAccepted(checked ? null : version)}
              />
            </RowGroup>
          </>
        )}
      </RemoteView>
    </StepScreen>
  );
}
