import { useSyncExternalStore } from 'react';

function subscribe(listener: () => void): () => void {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

/** What follows the # of the page's address, which never reaches the server. */
export function useAddress(): URLSearchParams {
  const hash = useSyncExternalStore(subscribe, () => location.hash);
  return new URLSearchParams(hash.slice(1));
}
