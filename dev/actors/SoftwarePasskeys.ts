import type {
  Assertion,
  Registration,
  RegistrationOptions,
} from '@galet/contract/api';
import { found } from '@galet/server/http/refusals';
import type { PasskeyToUse } from '../sandbox/schemas';
import type { SandboxStore } from '../sandbox/store';
import { makeKey, signWith } from './authenticator';

/** A password manager in software. The server checks what it signs like any other passkey. */
export class SoftwarePasskeys {
  constructor(
    private readonly store: SandboxStore,
    private readonly origin: string,
  ) {}

  async create(options: RegistrationOptions): Promise<Registration> {
    const { key, registration } = makeKey(options, this.origin);
    await this.store.insertInto('passkeys').values(key).execute();
    return registration;
  }

  async sign(
    { options, userId, wrongSignature }: PasskeyToUse,
    origin = this.origin,
  ): Promise<Assertion> {
    const allowed = options.allowCredentials?.map(({ id }) => id) ?? [];
    const key = await this.store
      .selectFrom('passkeys')
      .selectAll()
      .$if(allowed.length > 0, keys =>
        keys.where('credentialId', 'in', allowed),
      )
      .$if(allowed.length === 0 && userId !== undefined, keys =>
        keys.where('userId', '=', userId ?? ''),
      )
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirst();
    return signWith(found(key), options, origin, wrongSignature);
  }
}
