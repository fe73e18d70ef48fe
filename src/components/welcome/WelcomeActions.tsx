import { useIsFocused } from '@react-navigation/native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useOfflineUnlock } from '../../hooks/session/useOfflineUnlock';
import { useSession } from '../../hooks/session/useSession';
import { useToken } from '../../hooks/session/useToken';
import { useWelcomeSignIn } from '../../hooks/session/useWelcomeSignIn';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';

function OpenAccountButton(props: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { held } = useToken('draft');
  return (
    <Button
      {...props}
      label={t(held ? 'welcome.resume' : 'welcome.open')}
      onPress={() => navigation.navigate('Onboarding')}
    />
  );
}

export function WelcomeActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const isReturning = useSession().status === 'expired';
  const signIn = useWelcomeSignIn();
  const unlock = useOfflineUnlock();

  if (unlock) {
    return (
      <Button label={t('welcome.unlock')} icon={LockOpen} onPress={unlock} />
    );
  }
  return (
    <>
      {signIn.refusal ? (
        <Notice tone="danger" message={signIn.refusal} />
      ) : (
        isReturning && <Notice message={t('welcome.expired')} />
      )}
      <Row gap="sm" wrap>
        <View style={styles.half}>
          <OpenAccountButton
            // An application may have begun or ended while another screen was on top.
            key={String(focused)}
            variant={isReturning ? 'secondary' : 'primary'}
          />
        </View>
        <View style={styles.half}>
          <Button
            label={t('welcome.signIn')}
            variant={isReturning ? 'primary' : 'secondary'}
            icon={Fingerprint}
            busy={signIn.busy}
            disabled={signIn.offline}
            onPress={signIn.run}
          />
        </View>
      </Row>
      <View style={styles.link}>
        <Button
          label={t('welcome.recover')}
          variant="quiet"
          onPress={() => navigation.navigate('Recovery')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, maxWidth: '100%' },
  link: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
