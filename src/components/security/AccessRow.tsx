import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Security } from '@galet/contract/api';
import { useFormat } from '../../hooks/common/useFormat';
import {
  useRevocation,
  type AccessKind,
} from '../../hooks/security/useSecurity';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

interface Props {
  kind: AccessKind;
  access: Security[AccessKind][number];
  revocable: boolean;
}

const ICONS = {
  passkeys: { own: Fingerprint, revoke: Trash },
  devices: { own: Smartphone, revoke: LogOut },
};

export function AccessRow({ kind, access, revocable }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const revocation = useRevocation(kind);
  const [asked, setAsked] = useState(false);
  const { id, name, current } = access;
  const revoke = t(`security.${kind}.revoke`);
  return (
    <>
      <ListRow
        icon={ICONS[kind].own}
        tone={current ? 'success' : 'neutral'}
        title={name}
        caption={
          current
            ? t(`security.${kind}.current`)
            : t('security.lastUsed', {
                when: format.instant(access.lastUsedAt),
              })
        }
        trailing={
          revocable && (
            <IconButton
              icon={ICONS[kind].revoke}
              label={`${revoke}, ${name}`}
              disabled={revocation.offline}
              onPress={() => setAsked(true)}
            />
          )
        }
      />
      {asked && (
        <ConfirmSheet
          title={name}
          message={t(`security.${kind}.consequence`, {
            when: format.instant(access.createdAt),
          })}
          confirmLabel={revoke}
          destructive
          command={revocation}
          onConfirm={() => revocation.run({ params: { id } })}
          onClose={() => setAsked(false)}
        />
      )}
    </>
  );
}
