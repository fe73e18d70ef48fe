import type { RouteName } from '@galet/contract/api';
import type {
  ApiClient,
  ApiFailure,
  ApiResult,
  CallOptions,
  StreamListener,
} from '../../../src/api/ApiClient';

interface Call extends CallOptions {
  route: RouteName;
  parts: object;
}
type Script = (call: Call) => ApiResult<unknown> | Promise<ApiResult<unknown>>;

interface Stream extends StreamListener {
  end(failure?: ApiFailure): void;
}

export function refusal(status: number, message = 'Refused'): ApiFailure {
  return { kind: 'refused', refusal: { status, code: 'refused', message } };
}

/** A link on which the test decides what arrives, and when. It holds none of the bank's rules. */
export function createScriptedApi() {
  const scripts = new Map<RouteName, Script>();
  const calls: Call[] = [];
  const streams: Stream[] = [];
  const server = { up: true };

  const client: ApiClient = {
    async call(route, parts, options) {
      const call = { route, parts, ...options };
      calls.push(call);
      if (!server.up) {
        return { error: { kind: 'unreachable' } };
      }
      return ((await scripts.get(route)?.(call)) ?? {
        data: null,
      }) as ApiResult<never>;
    },
    listen: listener => new Promise(end => streams.push({ ...listener, end })),
    baseUrl: 'https://galet.test',
    isReachable: async () => server.up,
  };

  return {
    ...client,
    server,
    calls,
    streams,
    on: (route: RouteName, script: Script) => scripts.set(route, script),
    callsTo: (name: RouteName) => calls.filter(({ route }) => route === name),
  };
}
