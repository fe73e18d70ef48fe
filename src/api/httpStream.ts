import type { AxiosInstance, RawAxiosRequestHeaders } from 'axios';
import { createParser } from 'eventsource-parser';
import type { ApiFailure, StreamListener } from './ApiClient';
import { failureOf } from './httpFailure';

/** The server sends a heartbeat every 15 seconds: two missed ones mean a dead link. */
const SILENCE_MS = 40_000;

/** Reads server-sent events from XHR's progress, which React Native and browsers both report. */
export async function readEvents(
  http: AxiosInstance,
  listener: StreamListener,
  headers: RawAxiosRequestHeaders,
  signal?: AbortSignal,
): Promise<ApiFailure | undefined> {
  const parser = createParser({
    onEvent: message => listener.onEvent(JSON.parse(message.data)),
  });
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();
  let silence = setTimeout(hangUp, SILENCE_MS);
  let consumed = 0;

  signal?.addEventListener('abort', hangUp);
  try {
    await http.get('/events', {
      headers: { ...headers, Accept: 'text/event-stream' },
      responseType: 'text',
      timeout: 0,
      signal: connection.signal,
      onDownloadProgress: ({ event }) => {
        const { status, responseText } = event.target as XMLHttpRequest;
        if (status !== 200 || responseText.length <= consumed) {
          return;
        }
        if (consumed === 0) {
          listener.onOpen();
        }
        clearTimeout(silence);
        silence = setTimeout(hangUp, SILENCE_MS);
        parser.feed(responseText.slice(consumed));
        consumed = responseText.length;
      },
    });
    return undefined;
  } catch (error) {
    return failureOf(error);
  } finally {
    clearTimeout(silence);
    signal?.removeEventListener('abort', hangUp);
  }
}
