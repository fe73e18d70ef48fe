interface SandboxClient {
  get<Answer>(path: string): Promise<Answer>;
  post<Answer = void>(path: string, body?: object): Promise<Answer>;
}

/** Calls the routes under /sandbox, and throws the message of a refusal. */
export function createSandboxClient(baseUrl: string): SandboxClient {
  async function call<Answer>(
    path: string,
    request?: RequestInit,
  ): Promise<Answer> {
    const response = await fetch(`${baseUrl}/sandbox${path}`, request);
    const answer = JSON.parse((await response.text()) || 'null');
    if (!response.ok) {
      throw new Error(answer?.message ?? `${path} answered ${response.status}`);
    }
    return answer;
  }

  return {
    get: path => call(path),
    post: (path, body = {}) =>
      call(path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
  };
}
