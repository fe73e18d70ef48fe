import { AxiosError, isAxiosError, isCancel } from 'axios';
import type { ConfirmationRequest, RefusalBody } from '@galet/contract/api';
import type { ApiFailure } from './ApiClient';

const GATEWAY_STATUSES = [502, 503, 504];

/** React Native's Blob has no `text()`. */
function readText(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsText(blob);
  });
}

async function readRefusal(data: unknown): Promise<RefusalBody | null> {
  const body =
    data instanceof Blob
      ? await readText(data)
          .then(JSON.parse)
          .catch(() => null)
      : data;
  return typeof body?.message === 'string' ? body : null;
}

export async function failureOf(error: unknown): Promise<ApiFailure> {
  if (isCancel(error)) {
    return { kind: 'abandoned' };
  }
  if (!isAxiosError(error)) {
    return { kind: 'broken' };
  }
  if (!error.response?.status) {
    return {
      kind: error.code === AxiosError.ETIMEDOUT ? 'slow' : 'unreachable',
    };
  }
  const { status, data } = error.response;
  const body = await readRefusal(data);
  if (body && status === 428) {
    return {
      kind: 'unconfirmed',
      request: body as RefusalBody & ConfirmationRequest,
    };
  }
  if (body && status < 500) {
    return { kind: 'refused', refusal: { ...body, status } };
  }
  // A proxy that answers in the server's place means that the server is down.
  const fromProxy = !body && GATEWAY_STATUSES.includes(status);
  return { kind: fromProxy ? 'unreachable' : 'broken' };
}
