import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  askCamera(): Promise<boolean>;
  /** The microphone, then speech recognition. */
  askDictation(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GaletPermissions');
