import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Security } from '@galet/contract/api';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { SAFETY_CODES, type SafetyCode } from './safetyCodes';

interface Props {
  kind: SafetyCode;
  security: Security;
}

export function SafetyCodeRow({ kind, security }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { screen, ...look } = SAFETY_CODES[kind];
  const isSet = security[`${kind}SetAt`] !== null;
  return (
    <ListRow
      {...look}
      title={t(`security.${kind}.title`)}
      caption={t(`security.${kind}.purpose`)}
      onPress={() => navigation.navigate(screen)}
    >
      <Text variant="label" color={isSet ? 'success' : 'warning'}>
        {t(isSet ? 'security.code.set' : 'security.code.unset')}
      </Text>
    </ListRow>
  );
}
