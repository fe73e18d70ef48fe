import { useMemo } from 'react';
import type { RemotePages } from '../data/useRemote';

/** The server pages a conversation backwards; it is read forwards. */
export function useOldestFirst<Item>(
  pages: RemotePages<Item>,
): RemotePages<Item> {
  const newestFirst = pages.data;
  const data = useMemo(() => newestFirst?.slice().reverse(), [newestFirst]);
  return { ...pages, data };
}
