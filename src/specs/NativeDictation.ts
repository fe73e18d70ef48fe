import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Needs the microphone permission. Settles after a silence, or after `stop`. */
  listen(locale: string): Promise<'finished' | 'denied' | 'unavailable'>;
  stop(): void;
  /** The whole text heard so far. */
  readonly onText: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GaletDictation');
