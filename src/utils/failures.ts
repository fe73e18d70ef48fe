import type { ApiFailure } from '../api/ApiClient';
import { i18n } from '../i18n';

export function describeFailure(failure: ApiFailure): string {
  return failure.kind === 'refused'
    ? failure.refusal.message
    : i18n.t(`failure.${failure.kind}`);
}
