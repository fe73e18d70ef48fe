import KeyRound from 'lucide-react-native/icons/key-round';
import Siren from 'lucide-react-native/icons/siren';

export const SAFETY_CODES = {
  recoveryCode: { icon: KeyRound, tone: 'primary', screen: 'RecoveryCode' },
  emergencyCode: { icon: Siren, tone: 'danger', screen: 'EmergencyCode' },
} as const;
export type SafetyCode = keyof typeof SAFETY_CODES;
