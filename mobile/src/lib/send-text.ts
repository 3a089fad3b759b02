import { Share } from 'react-native';

export type SendOutcome = 'shared' | 'copied' | 'cancelled';

/** Opens the system's share sheet. Android reports every share as made, even one that was cancelled. */
export async function sendText(message: string): Promise<SendOutcome> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
