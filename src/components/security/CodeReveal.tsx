import { usePreventRemove } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { colors, radii, spacing } from '../../theme/tokens';
import { copyText } from '../../utils/clipboard';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import type { SafetyCode } from './safetyCodes';

interface Props {
  kind: SafetyCode;
  code: string;
  /** Above the code. */
  picture?: ReactNode;
  /** The ways to save it. */
  children: ReactNode;
}

export function CodeReveal({
  kind,
  code,
  picture,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState(false);
  const [saved, setSaved] = useState(false);
  useAnnouncement(t('security.code.shownOnce'));
  usePreventRemove(!saved, () => setLeaving(true));
  useEffect(() => {
    if (saved) {
      navigation.goBack();
    }
  }, [navigation, saved]);

  return (
    <Screen
      title={t(`security.${kind}.title`)}
      footer={
        <Button
          label={t('security.code.saved')}
          onPress={() => setSaved(true)}
        />
      }
    >
      <Notice
        tone="warning"
        title={t('security.code.shownOnce')}
        message={t(`security.${kind}.keep`)}
      />
      <Card gap="sm">
        {picture}
        <Text
          variant="section"
          align="center"
          selectable
          tabular
          testID="code"
          style={styles.code}
        >
          {code}
        </Text>
        {children}
        <Button
          label={t('security.code.copy')}
          icon={Copy}
          variant="quiet"
          onPress={() => copyText(code, t('security.code.copied'))}
        />
      </Card>
      {leaving && (
        <ConfirmSheet
          title={t('security.code.leaveTitle')}
          message={t('security.code.leaveMessage')}
          confirmLabel={t('security.code.saved')}
          onConfirm={() => setSaved(true)}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.field,
    backgroundColor: colors.page,
  },
});
