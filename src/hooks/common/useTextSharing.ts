import { useTranslation } from 'react-i18next';
import { toast } from '../../utils/toast';
import { useDevice } from './useDevice';

/** Hands a text to the phone's share sheet. */
export function useTextSharing(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  return text =>
    sharing.shareText(text).catch(() => toast.error(t('failure.share')));
}
