import type { FastifyRequest } from 'fastify';
import type { Answer, RouteName } from '@galet/contract/api';
import {
  askConfirmation,
  spendSignature,
  verifySignature,
  type Prompt,
} from '../auth/confirmation';
import { digest } from '../auth/secrets';
import type { Bank, Tx } from '../bank';
import { transact } from '../db/transaction';
import { headerOf } from './headers';
import { findAnswer, intentOf, isAnswered, storeAnswer } from './idempotency';
import { callOf, type Call, type Guard, type Route } from './route';

type Eventually<Value> = Value | Promise<Value>;

interface Steps<Name extends RouteName, Prepared, Checked> extends Guard {
  /** Makes the Idempotency-Key header required. */
  movesMoney?: true;
  /** The answer holds a token or a code, so it is never stored for replay. */
  secret?: true;
  /** Reads a body that is not JSON. */
  readBody?(request: FastifyRequest): Promise<unknown>;
  /** Before the transaction: calls outside, and counts that must survive a refusal. */
  prepare?(bank: Bank, call: Call<Name>, signed: boolean): Promise<Prepared>;
  /** Locks, reads and applies the rules. It runs for refused and repeated requests too, so it does nothing that they ask. */
  check?(tx: Tx, call: Call<Name>, prepared: Prepared): Promise<Checked>;
  /** What the customer is asked to sign; null when this request needs no passkey. */
  passkey?(checked: Checked, call: Call<Name>): Prompt | null;
}

interface Effect<Name extends RouteName, Checked> {
  run(tx: Tx, call: Call<Name>, checked: Checked): Eventually<Answer<Name>>;
}

interface Revelation<Name extends RouteName, Checked> {
  /** In place of `run`: fetches a secret from outside once the transaction has ended. */
  reveal(bank: Bank, checked: Checked): Promise<Answer<Name>>;
}

type Outcome<Checked> =
  { answer: unknown } | { prompt: Prompt } | { checked: Checked };

function valueOf<Value>(outcome: PromiseSettledResult<Value>): Value {
  if (outcome.status === 'rejected') {
    throw outcome.reason;
  }
  return outcome.value;
}

/**
 * A signed-in route that changes something. In one transaction: a known idempotency key gives
 * its answer again; else the rules are checked, then the passkey, then the effect is written
 * with its key.
 */
export function command<
  Name extends RouteName,
  Prepared = undefined,
  Checked = Prepared,
>(
  name: Name,
  steps: Steps<Name, Prepared, Checked> &
    (Effect<Name, Checked> | Revelation<Name, Checked>),
): Route {
  const { access, owns, movesMoney, passkey } = steps;
  return {
    name,
    guard: { access, owns },
    movesMoney,
    mayAskPasskey: passkey !== undefined,
    async handle(bank, request, reply) {
      request.body = (await steps.readBody?.(request)) ?? request.body;
      const call = callOf<Name>(request);
      const fingerprint = digest(
        JSON.stringify([name, call.params, call.body]),
      );
      const intent = steps.secret
        ? undefined
        : intentOf(request, name, fingerprint, movesMoney);

      if (intent && steps.prepare && (await isAnswered(bank, intent))) {
        return (await transact(bank, tx => findAnswer(tx, intent)))?.answer;
      }
      const signature =
        passkey &&
        (await verifySignature(
          bank,
          call.session,
          headerOf(request, 'passkey-assertion'),
        ));
      const prepared = (await steps.prepare?.(
        bank,
        call,
        signature !== undefined,
      )) as Prepared;

      const outcome = await transact(
        bank,
        async (tx): Promise<Outcome<Checked>> => {
          // Both leave in one round trip. A stored answer overrules what the rules now say.
          const [replay, checking] = await Promise.allSettled([
            intent && findAnswer(tx, intent),
            steps.check ? steps.check(tx, call, prepared) : prepared,
          ]);
          const stored = valueOf(replay);
          if (stored) {
            return stored;
          }
          const checked = valueOf(checking) as Checked;
          const prompt = passkey?.(checked, call);
          if (
            prompt &&
            !(
              signature &&
              (await spendSignature(tx, call.session, fingerprint, signature))
            )
          ) {
            return { prompt };
          }
          if (!('run' in steps)) {
            return { checked };
          }
          const answer = await steps.run(tx, call, checked);
          if (intent) {
            storeAnswer(tx, intent, answer);
          }
          return { answer };
        },
      );

      if ('prompt' in outcome) {
        reply.status(428);
        return askConfirmation(
          bank,
          call.session,
          fingerprint,
          outcome.prompt,
          call.language,
        );
      }
      return 'answer' in outcome
        ? outcome.answer
        : (steps as Revelation<Name, Checked>).reveal(bank, outcome.checked);
    },
  };
}
