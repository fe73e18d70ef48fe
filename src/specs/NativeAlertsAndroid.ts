import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  areNotificationsEnabled(): Promise<boolean>;
  /** Has the background worker ask this address for new alerts, until `stop` or a 401. */
  start(url: string, token: string): Promise<void>;
  /** Also forgets the token and clears the notifications on show. */
  stop(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GaletAlerts');
