import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../theme/tokens';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s'’-]/g, '')
    .toLowerCase();
}

/** Whatever the case, accents, spaces and hyphens. */
export function matchesSearch(text: string, search: string): boolean {
  return fold(text).includes(fold(search));
}
