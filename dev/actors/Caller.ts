import { randomUUID } from 'node:crypto';
import type {
  Answer,
  Assertion,
  ConfirmationRequest,
  RefusalBody,
  RouteName,
  Sent,
} from '@galet/contract/api';
import type { SoftwarePasskeys } from './SoftwarePasskeys';
import { refusalFrom, type Incoming, type Transport } from './transports';

export interface Input<Name extends RouteName> {
  params?: Sent<Name, 'params'>;
  query?: Sent<Name, 'query'>;
  body?: Sent<Name, 'body'>;
  files?: Record<string, Buffer>;
  headers?: Record<string, string>;
}

export interface Reply extends Incoming {
  body: unknown;
}

export function assertionHeader(assertion: Assertion): Record<string, string> {
  return {
    'passkey-assertion': Buffer.from(JSON.stringify(assertion)).toString(
      'base64url',
    ),
  };
}

export function formOf(files: Record<string, Buffer>): FormData {
  const form = new FormData();
  Object.entries(files).forEach(([field, bytes]) =>
    form.append(field, new Blob([bytes]), `${field}.jpg`),
  );
  return form;
}

/** Someone who uses the API from a script: the sandbox, a test or a benchmark. */
export class Caller {
  token = '';

  constructor(
    private readonly transport: Transport,
    readonly passkeys: Pick<SoftwarePasskeys, 'create' | 'sign'>,
  ) {}

  /** One request, exactly as given. */
  async send<Name extends RouteName>(
    name: Name,
    { params, query, body, files, headers }: Input<Name> = {},
  ): Promise<Reply> {
    const [method = '', pattern = ''] = name.split(' ');
    const path = pattern.replace(/:(\w+)/, (_, key: string) =>
      encodeURIComponent((params as Record<string, string>)[key] ?? ''),
    );
    const hasJson = !files && method !== 'GET' && method !== 'DELETE';
    const reply = await this.transport({
      method,
      path: query
        ? `${path}?${new URLSearchParams(query as Record<string, string>)}`
        : path,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(hasJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: hasJson ? JSON.stringify(body ?? {}) : files && formOf(files),
    });
    const isJson =
      String(reply.headers['content-type']).startsWith('application/json') &&
      reply.bytes.length > 0;
    return {
      ...reply,
      body: isJson ? JSON.parse(reply.bytes.toString()) : undefined,
    };
  }

  /** A request as the app makes it: with an idempotency key, and signed if the server asks. */
  async attempt<Name extends RouteName>(
    name: Name,
    input: Input<Name> = {},
  ): Promise<Reply> {
    const headers = {
      ...(name.startsWith('POST') && { 'idempotency-key': randomUUID() }),
      ...input.headers,
    };
    const reply = await this.send(name, { ...input, headers });
    if (reply.status !== 428) {
      return reply;
    }
    const assertion = await this.passkeys.sign({
      options: (reply.body as ConfirmationRequest).options,
    });
    return this.send(name, {
      ...input,
      headers: { ...headers, ...assertionHeader(assertion) },
    });
  }

  /** Like `attempt`, but gives the answer and throws a refusal. */
  async call<Name extends RouteName>(
    name: Name,
    input?: Input<Name>,
  ): Promise<Answer<Name>> {
    const { status, body } = await this.attempt(name, input);
    if (status >= 400) {
      throw refusalFrom(status, body as RefusalBody);
    }
    return body as Answer<Name>;
  }

  async signIn(userId: string): Promise<Answer<'POST /auth/passkey/assert'>> {
    const options = await this.call('POST /auth/passkey/options');
    const signedIn = await this.call('POST /auth/passkey/assert', {
      body: await this.passkeys.sign({ options, userId }),
    });
    this.token = signedIn.token;
    return signedIn;
  }

  acceptInvitation(
    url: string,
  ): Promise<Answer<'POST /auth/passkey/register'>> {
    this.token = new URL(url).hash.replace('#invitation=', '');
    return this.register('POST /staff/passkey-options');
  }

  /** Makes the first passkey, with a draft's or an invitation's token. */
  async register(
    optionsRoute:
      'POST /application/passkey-options' | 'POST /staff/passkey-options',
  ): Promise<Answer<'POST /auth/passkey/register'>> {
    const body = await this.passkeys.create(await this.call(optionsRoute));
    const signedIn = await this.call('POST /auth/passkey/register', {
      body,
      headers: { 'device-name': 'Sandbox' },
    });
    this.token = signedIn.token;
    return signedIn;
  }
}
