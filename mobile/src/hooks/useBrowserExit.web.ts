import { useEffect } from 'react';
import { goBack } from '@/lib/navigation';

/** While `held`, closing the tab asks first, and the browser's Back goes through the navigator's guard. */
export function useBrowserExit(held: boolean): void {
  useEffect(() => {
    if (!held) return undefined;
    const listening = new AbortController();
    const onTraverse = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      goBack();
    };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), listening);
    window.navigation?.addEventListener('navigate', onTraverse, listening);
    return () => listening.abort();
  }, [held]);
}
