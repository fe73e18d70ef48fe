import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../common/useFormat';

/** "Last updated at 14:05", by the phone's own clock. */
export function useLastUpdated(at: number | undefined): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (at === undefined) {
    return undefined;
  }
  const then = moment(at);
  const time = then.format('HH:mm');
  return then.isSame(moment(), 'day')
    ? t('state.updatedAt', { time })
    : t('state.updatedOn', {
        day: format.day(then.format('YYYY-MM-DD'), 'short'),
        time,
      });
}
