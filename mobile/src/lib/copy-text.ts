import { setStringAsync } from 'expo-clipboard';
import { words } from '@/i18n';
import { toast } from '@/store/toast';

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  toast(copied ? words.common.copied : words.common.notCopied);
}
