import { openURL } from 'expo-linking';
import { words } from '@/i18n';
import { toast } from '@/store/toast';

/**
 * Hands a link to the dialler, the mail app, the maps app or the browser. It never asks `canOpenURL`,
 * which denies links that do open.
 */
export async function openOutside(url: string): Promise<void> {
  await openURL(url).catch(() => toast(words.failure.noApp));
}
