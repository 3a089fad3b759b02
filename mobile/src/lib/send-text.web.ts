import { setStringAsync } from 'expo-clipboard';
import type { SendOutcome } from './send-text';

/** Shares the text, or copies it where the browser cannot. */
export async function sendText(text: string): Promise<SendOutcome> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'cancelled';
    if (await setStringAsync(text)) return 'copied';
    throw error;
  }
}
