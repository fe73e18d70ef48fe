import { ANY_SESSION } from '../http/access';
import { command } from '../http/command';
import { deviceNameOf } from '../http/headers';
import { publicRoute, query, type Route } from '../http/route';
import { offerChallenge } from './challenges';
import { endSession } from './sessions';
import { registerFirstPasskey, SIGN_IN, signIn } from './signIn';

export const authRoutes: Route[] = [
  publicRoute('POST /auth/passkey/options', bank =>
    offerChallenge(bank, SIGN_IN),
  ),
  publicRoute('POST /auth/passkey/assert', (bank, { body, request }) =>
    signIn(bank, body, deviceNameOf(request)),
  ),
  command('POST /auth/passkey/register', {
    access: ['draft', 'invitation'],
    secret: true,
    run: (tx, { session, body, request }) =>
      registerFirstPasskey(tx, session, body, deviceNameOf(request)),
  }),
  // Any request keeps its session alive; this one does nothing more.
  query('POST /auth/keep-alive', { access: ANY_SESSION, run: () => {} }),
  command('POST /auth/sign-out', {
    access: ANY_SESSION,
    run: (tx, { userId, session }) => endSession(tx, userId, session.id),
  }),
];
