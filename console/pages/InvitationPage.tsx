import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Button } from '../../src/components/common/Button';
import { HeroCard } from '../../src/components/common/HeroCard';
import { RemoteView } from '../../src/components/common/RemoteView';
import { Doorway } from '../components/frame/Doorway';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { useInvitation } from '../hooks/useInvitation';
import { useWords } from '../hooks/useWords';

export function InvitationPage({ token }: { token: string }): ReactNode {
  const t = useWords();
  const { invitee, spent, passkey, leave } = useInvitation(token);
  useDocumentTitle(t('invitation.name'));
  return (
    <Doorway>
      {spent ? (
        <HeroCard
          icon={Unlink}
          tone="warning"
          title={t('invitation.spent.title')}
          message={t('invitation.spent.message')}
        >
          <Button label={t('invitation.spent.action')} onPress={leave} />
        </HeroCard>
      ) : (
        <RemoteView remote={invitee} skeleton={{ blocks: [240], rows: 0 }}>
          {({ name, role }) => (
            <HeroCard
              icon={KeyRound}
              title={t('invitation.title', { name })}
              message={t('invitation.message', {
                role: t(`roles.${role}.name`),
              })}
            >
              <Button
                label={t('invitation.action')}
                icon={Fingerprint}
                busy={passkey.busy}
                onPress={passkey.create}
              />
            </HeroCard>
          )}
        </RemoteView>
      )}
    </Doorway>
  );
}
