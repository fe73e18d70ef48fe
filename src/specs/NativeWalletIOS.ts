import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type Challenge = {
  certificates: string[];
  nonce: string;
  nonceSignature: string;
};

/** Binary values are in base64. */
export interface Spec extends TurboModule {
  /** Shows Apple Wallet's sheet, and settles when it closes. */
  add(
    holder: string,
    last4: string,
  ): Promise<'handed_over' | 'cancelled' | 'unavailable'>;
  /** Wallet then waits 20 seconds for `answer`. */
  readonly onChallenge: CodegenTypes.EventEmitter<Challenge>;
  answer(
    encryptedPassData: string,
    activationData: string,
    ephemeralPublicKey: string,
  ): void;
  cancel(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GaletWallet');
