import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** False when the phone has no wallet app. */
  open(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GaletWalletApp');
