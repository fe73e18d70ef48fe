import { defineMutation } from './define';

export const startSignIn = defineMutation('POST /auth/passkey/options', [], {
  caller: 'nobody',
});
export const finishSignIn = defineMutation('POST /auth/passkey/assert', [], {
  caller: 'nobody',
});
export const keepAlive = defineMutation('POST /auth/keep-alive');
