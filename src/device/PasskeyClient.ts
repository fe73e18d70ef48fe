import type {
  Assertion,
  AssertionOptions,
  Registration,
  RegistrationOptions,
} from '@galet/contract/api';

/** Both calls give null when the user cancels the prompt, and throw when the phone cannot do it. */
export interface PasskeyClient {
  create(options: RegistrationOptions): Promise<Registration | null>;
  sign(options: AssertionOptions): Promise<Assertion | null>;
}
