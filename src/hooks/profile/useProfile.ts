import { useEffect } from 'react';
import type { User } from '@galet/contract/api';
import {
  downloadMyData,
  getProfile,
  shareLanguage,
} from '../../services/profile';
import { useLanguage } from '../common/useLanguage';
import type { Command } from '../data/useCommand';
import { useDownload } from '../data/useDownload';
import { useOffline } from '../data/useOffline';
import { useRemote, type Remote } from '../data/useRemote';
import { useAppDispatch } from '../data/useStore';

export function useProfile(): Remote<User> {
  return useRemote(getProfile, {});
}

export function useDataExport(): Command<'GET /me/export'> {
  return useDownload(downloadMyData);
}

/** The app's language, which the server is told of for its notifications and texts. */
export function useSharedLanguage(): ReturnType<typeof useLanguage> {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [language, setLanguage] = useLanguage();
  const known = useProfile().data?.language;

  useEffect(() => {
    if (known && known !== language && !offline) {
      dispatch(shareLanguage());
    }
  }, [dispatch, known, language, offline]);
  return [language, setLanguage];
}
