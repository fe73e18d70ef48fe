import Clipboard from '@react-native-clipboard/clipboard';
import { toast } from './toast';

export function copyText(text: string, confirmation: string): void {
  Clipboard.setString(text);
  toast.success(confirmation);
}
