import Bell from 'lucide-react-native/icons/bell';
import Gauge from 'lucide-react-native/icons/gauge';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TERMS } from '@galet/contract/terms';
import { RowGroup } from '../../components/common/Card';
import { MenuEntry } from '../../components/common/MenuEntry';
import { RemoteView } from '../../components/common/RemoteView';
import { Screen } from '../../components/common/Screen';
import { RowSection } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useAlertSettings } from '../../hooks/alerts/useAlertSettings';
import { useFormat } from '../../hooks/common/useFormat';

const ALERTS = [
  { alert: 'cap_80', icon: Gauge, tone: 'warning' },
  { alert: 'cap_exceeded', icon: OctagonAlert, tone: 'danger' },
  { alert: 'unusual_spend', icon: ScanSearch, tone: 'violet' },
  { alert: 'saving_nudge', icon: PiggyBank, tone: 'teal' },
] as const;

export function CoachAlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { settings, locked, save } = useAlertSettings();
  const figures = {
    percent: format.percent(TERMS.capWarningPercent * 100),
    factor: TERMS.unusualSpendFactor,
    days: TERMS.unusualSpendDays,
  };
  return (
    <Screen title={t('coach.alerts.title')} remote={settings}>
      <RemoteView remote={settings}>
        {({ coach, push }) => (
          <RowGroup>
            {ALERTS.map(({ alert, ...look }) => (
              <SwitchRow
                key={alert}
                {...look}
                title={t(`coach.alerts.${alert}.title`)}
                caption={t(`coach.alerts.${alert}.caption`, figures)}
                value={coach[alert]}
                disabled={locked}
                onChange={on =>
                  save({ push, coach: { ...coach, [alert]: on } })
                }
              />
            ))}
          </RowGroup>
        )}
      </RemoteView>
      <RowSection title={t('coach.alerts.onPhone')}>
        <MenuEntry to="Notifications" icon={Bell} />
      </RowSection>
    </Screen>
  );
}
