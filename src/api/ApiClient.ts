import type {
  Answer,
  Assertion,
  ConfirmationRequest,
  FileRouteName,
  LiveEvent,
  RefusalBody,
  RouteName,
  RoutePart,
  Sent,
} from '@galet/contract/api';
import type { Language } from '@galet/contract/language';
import type { PickedPhoto, SharedFile } from '../device/Device';

type PartOf<Name extends RouteName, Part extends RoutePart> =
  Sent<Name, Part> extends undefined
    ? unknown
    : {} extends Sent<Name, Part>
      ? { [Key in Part]?: Sent<Name, Part> }
      : { [Key in Part]: Sent<Name, Part> };

type FilesOf<Name extends RouteName> = Name extends 'POST /kyc/documents'
  ? { files: Record<'idPhoto' | 'selfie', PickedPhoto['file']> }
  : unknown;

/** What a route takes, out of `params`, `query`, `body` and `files`. */
export type Parts<Name extends RouteName> = object &
  PartOf<Name, 'params'> &
  PartOf<Name, 'query'> &
  PartOf<Name, 'body'> &
  FilesOf<Name>;

export type Reply<Name extends RouteName> = Name extends FileRouteName
  ? SharedFile
  : Answer<Name>;

export type Refusal = RefusalBody & { status: number };

/** After `unreachable`, `slow` and `broken`, the server may or may not have acted. */
export type ApiFailure =
  | { kind: 'refused'; refusal: Refusal }
  | { kind: 'unconfirmed'; request: ConfirmationRequest }
  | { kind: 'unreachable' | 'slow' | 'broken' | 'abandoned' };

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };

export interface CallOptions {
  token: string | null;
  language: Language;
  idempotencyKey?: string;
  assertion?: Assertion;
  /** The user did not cause this request, so it must not keep the session alive. */
  background?: boolean;
  signal?: AbortSignal;
}

export interface StreamListener {
  onOpen(): void;
  onEvent(event: LiveEvent): void;
}

/** No call throws: a failure is a value. */
export interface ApiClient {
  readonly baseUrl: string;
  call<Name extends RouteName>(
    route: Name,
    parts: Parts<Name>,
    options: CallOptions,
  ): Promise<ApiResult<Reply<Name>>>;
  /** Reads the event stream, and settles when it ends. */
  listen(
    listener: StreamListener,
    options: CallOptions,
  ): Promise<ApiFailure | undefined>;
  isReachable(): Promise<boolean>;
}

export function isRefusedWith(
  status: number,
  failure: ApiFailure | undefined,
): boolean {
  return failure?.kind === 'refused' && failure.refusal.status === status;
}
