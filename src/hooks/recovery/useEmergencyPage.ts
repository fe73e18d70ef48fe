import { emergencyPageUrl } from '../../services/recovery';
import { useDevice } from '../common/useDevice';
import { useAppDispatch } from '../data/useStore';

const MAY_WRAP = '\u200b';

export function useEmergencyPage(): { address: string; open(): void } {
  const { pages } = useDevice();
  const url = useAppDispatch()(emergencyPageUrl());
  return {
    address: url.replace(/^https?:\/\//, '').replaceAll('/', `${MAY_WRAP}/`),
    open: () => pages.open(url),
  };
}
