import axios, { type AxiosResponse, type RawAxiosRequestHeaders } from 'axios';
import type { Assertion, FileRouteName } from '@galet/contract/api';
import type { SharedFile } from '../device/Device';
import type { ApiClient, CallOptions } from './ApiClient';
import { failureOf } from './httpFailure';
import { revalidateHome } from './httpRevalidation';
import { readEvents } from './httpStream';

/** Hermes has it, though React Native's types leave it out. */
declare function btoa(ascii: string): string;

const PATIENCE_MS = 15_000;
const UPLOAD_PATIENCE_MS = 60_000;

const FILE_ROUTES: Record<FileRouteName, true> = {
  'GET /emergency': true,
  'GET /events': true,
  'GET /me/export': true,
  'GET /rib': true,
  'GET /staff/photos/:id': true,
  'GET /statements/:month': true,
  'GET /transfers/:id/receipt': true,
  'POST /security/emergency-sheet': true,
};

interface AnyParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  files?: Record<string, Blob>;
}

function toBase64Url(assertion: Assertion): string {
  return btoa(JSON.stringify(assertion))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function headersOf(options: CallOptions): RawAxiosRequestHeaders {
  return {
    'Accept-Language': options.language,
    Authorization: options.token && `Bearer ${options.token}`,
    Background: options.background ? '1' : null,
    'Idempotency-Key': options.idempotencyKey ?? null,
    'Passkey-Assertion': options.assertion
      ? toBase64Url(options.assertion)
      : null,
  };
}

function payloadOf(method: string, { body, files }: AnyParts): unknown {
  if (!files) {
    return method === 'POST' ? (body ?? {}) : body;
  }
  const form = new FormData();
  Object.entries(files).forEach(([name, file]) => form.append(name, file));
  return form;
}

function fileOf({ data, headers }: AxiosResponse<Blob>): SharedFile {
  const disposition = String(headers['content-disposition']);
  return {
    name: /filename="?([^";]+)/.exec(disposition)?.[1] ?? 'galet',
    mimeType: String(headers['content-type']).replace(/;.*/, ''),
    content: data,
  };
}

export function createHttpClient(settings: {
  baseUrl: string;
  deviceName: string;
}): ApiClient {
  const http = axios.create({
    baseURL: settings.baseUrl,
    timeout: PATIENCE_MS,
    transitional: { clarifyTimeoutError: true },
    headers: { 'Device-Name': encodeURIComponent(settings.deviceName) },
  });
  revalidateHome(http);

  return {
    baseUrl: settings.baseUrl,

    async call(route, parts: AnyParts, options) {
      const [method = '', path = ''] = route.split(' ');
      const isFile = route in FILE_ROUTES;
      try {
        const response = await http.request({
          method,
          url: path.replace(/:(\w+)/g, (_, name: string) =>
            encodeURIComponent(parts.params?.[name] ?? ''),
          ),
          params: parts.query,
          data: payloadOf(method, parts),
          headers: {
            ...headersOf(options),
            ...(parts.files && { 'Content-Type': 'multipart/form-data' }),
          },
          responseType: isFile ? 'blob' : 'json',
          timeout: parts.files ? UPLOAD_PATIENCE_MS : PATIENCE_MS,
          signal: options.signal,
        });
        return { data: isFile ? fileOf(response) : response.data };
      } catch (error) {
        return { error: await failureOf(error) };
      }
    },

    listen: (listener, options) =>
      readEvents(http, listener, headersOf(options), options.signal),

    isReachable: () =>
      http.get('/health').then(
        () => true,
        () => false,
      ),
  };
}
