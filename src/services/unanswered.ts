import type { ApiFailure, ApiResult } from '../api/ApiClient';

export function isUnanswered(failure: ApiFailure | undefined): boolean {
  return ['unreachable', 'slow', 'broken'].includes(failure?.kind ?? '');
}

export async function retrying<Data>(
  send: () => Promise<ApiResult<Data>>,
  retries = 0,
): Promise<ApiResult<Data>> {
  const result = await send();
  return retries > 0 && isUnanswered(result.error)
    ? retrying(send, retries - 1)
    : result;
}
