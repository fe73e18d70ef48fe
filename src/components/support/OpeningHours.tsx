import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupportStatus } from '@galet/contract/api';
import { useLanguage } from '../../hooks/common/useLanguage';
import { describeWeek } from '../../utils/supportHours';
import { DetailRows } from '../common/DetailRows';

export function OpeningHours({
  hours,
}: Pick<SupportStatus, 'hours'>): ReactNode {
  const { t } = useTranslation();
  const [language] = useLanguage();
  return (
    <DetailRows
      rows={[
        ...describeWeek(hours, language),
        { label: t('support.holidays'), value: t('support.closed') },
      ]}
    />
  );
}
