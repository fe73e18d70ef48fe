import type { Secrets } from '../../src/store/types';

/** A token survives a reload, and goes with its tab. */
export const tabSecrets: Secrets = {
  read: async name => sessionStorage.getItem(`galet.${name}`),
  write: async (name, secret) =>
    sessionStorage.setItem(`galet.${name}`, secret),
  remove: async name => sessionStorage.removeItem(`galet.${name}`),
};
