import { LIMITS } from '../limits';
import type { Words } from '../text/words';
import { refusals } from './Refusal';

export const refuseRequest = refusals({
  invalid_request: (cause: Words, field?: string) => ({
    status: 400,
    ...cause,
    field,
  }),
  amount_out_of_range: (cause: Words, field?: string) => ({
    status: 422,
    ...cause,
    field,
  }),
  unreadable_request: {
    status: 400,
    en: 'This request could not be read. Nothing was changed.',
    fr: 'Cette demande est illisible. Rien n’a été modifié.',
  },
  too_deep: {
    status: 400,
    en: `This request is nested too deeply: ${LIMITS.bodyDepth} levels at most.`,
    fr: `Cette demande est trop imbriquée : ${LIMITS.bodyDepth} niveaux au plus.`,
  },
  idempotency_key_required: {
    status: 400,
    en: `This request needs an Idempotency-Key header of ${LIMITS.idempotencyKeyLength} characters at most. No money moved.`,
    fr: `Cette demande exige un en-tête Idempotency-Key de ${LIMITS.idempotencyKeyLength} caractères au plus. Aucun argent n’a bougé.`,
  },
  no_session: {
    status: 401,
    en: 'Your session has ended. Sign in again.',
    fr: 'Votre session est terminée. Reconnectez-vous.',
  },
  https_required: { status: 403, en: 'Use HTTPS.', fr: 'Utilisez HTTPS.' },
  not_found: {
    status: 404,
    en: 'We could not find that.',
    fr: 'Nous n’avons pas trouvé cet élément.',
  },
  idempotency_conflict: {
    status: 409,
    en: 'This request’s key was already used for another one. Nothing was changed: start again.',
    fr: 'La clé de cette demande a déjà servi à une autre. Rien n’a été modifié : recommencez.',
  },
  too_large: {
    status: 413,
    en: `This request is too large: ${LIMITS.bodyBytes / 1024} kB at most.`,
    fr: `Cette demande est trop volumineuse : ${LIMITS.bodyBytes / 1024} ko au plus.`,
  },
  too_often: (seconds: number) => ({
    status: 429,
    retryAfterSeconds: seconds,
    en: `Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
    fr: `Trop de tentatives. Réessayez dans ${Math.ceil(seconds / 60)} min.`,
  }),
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again: nothing is ever done twice.',
    fr: 'Un incident est survenu chez nous. Réessayez : rien n’est jamais fait deux fois.',
  },
  unavailable: {
    status: 503,
    retryAfterSeconds: 1,
    en: 'We cannot do this right now. Try again in a moment.',
    fr: 'Ce n’est pas possible pour le moment. Réessayez dans un instant.',
  },
});

export function found<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) {
    throw refuseRequest('not_found');
  }
  return value;
}
