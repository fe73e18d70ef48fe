import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button } from '../../src/components/common/Button';
import { HeroCard } from '../../src/components/common/HeroCard';
import { Column } from '../../src/components/common/Layout';
import { Notice } from '../../src/components/common/Notice';
import { useSession } from '../../src/hooks/session/useSession';
import { Doorway } from '../components/frame/Doorway';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { useStaffSignIn } from '../hooks/useStaffSignIn';
import { useWords } from '../hooks/useWords';

export function SignInPage(): ReactNode {
  const t = useWords();
  const { status } = useSession();
  const signIn = useStaffSignIn();
  useDocumentTitle(t('signIn.title'));
  return (
    <Doorway>
      <HeroCard
        icon={ShieldCheck}
        title={t('signIn.title')}
        message={t('signIn.message')}
      >
        <Button
          label={t('signIn.action')}
          icon={Fingerprint}
          busy={signIn.busy}
          disabled={signIn.offline}
          onPress={signIn.run}
        />
      </HeroCard>
      <Column role="alert">
        {signIn.refusal && <Notice tone="danger" message={signIn.refusal} />}
        {!signIn.refusal && status === 'expired' && (
          <Notice message={t('translation:welcome.expired')} />
        )}
      </Column>
    </Doorway>
  );
}
