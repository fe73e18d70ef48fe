import type { AxiosInstance, AxiosResponse } from 'axios';

const PATH = '/home';
const NOT_MODIFIED = 304;

/**
 * The server forbids the system's HTTP cache, which would write bank data to
 * disk. So the last Home is kept here, in memory, and asked for by its ETag.
 */
export function revalidateHome(http: AxiosInstance): void {
  const offered = new WeakMap<object, AxiosResponse>();
  let last: AxiosResponse | undefined;

  http.interceptors.request.use(config => {
    if (
      config.url === PATH &&
      last?.headers.etag &&
      last.config.headers.Authorization === config.headers.Authorization
    ) {
      config.headers.set('If-None-Match', last.headers.etag);
      config.validateStatus = status =>
        status === 200 || status === NOT_MODIFIED;
      offered.set(config, last);
    }
    return config;
  });

  http.interceptors.response.use(response => {
    if (response.status === NOT_MODIFIED) {
      return offered.get(response.config) ?? response;
    }
    if (response.config.url === PATH) {
      last = response;
    }
    return response;
  });
}
