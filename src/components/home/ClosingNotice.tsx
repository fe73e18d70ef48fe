import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const NEXT_SCREEN = { closing: 'Closing', closed: 'Statements' } as const;

export function ClosingNotice({
  status,
}: {
  status: keyof typeof NEXT_SCREEN;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice tone="warning" message={t(`home.${status}.message`)}>
      <Button
        label={t(`home.${status}.action`)}
        variant="secondary"
        compact
        onPress={() => navigation.navigate(NEXT_SCREEN[status])}
      />
    </Notice>
  );
}
