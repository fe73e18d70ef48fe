import { useEffect } from 'react';
import type { User } from '@galet/contract/api';
import { downloadMyData, getProfile, shareLanguage } from '../services/profile';
import type { Command } from './useCommand';
import { useDownload } from './useDownload';
import { useLanguage } from './useLanguage';
import { useOffline } from './useOffline';
import { useRemote, type Remote } from './useRemote';
import { useAppDispatch } from './useStore';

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
