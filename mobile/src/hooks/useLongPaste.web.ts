import { useEffect } from 'react';

/** Takes a long paste before the text box does, and gives the text that the box would then have held. */
export function useLongPaste(longerThan: number, onText: (text: string) => void): void {
  useEffect(() => {
    const onPaste = (event: ClipboardEvent): void => {
      const pasted = event.clipboardData?.getData('text/plain') ?? '';
      if (!(event.target instanceof HTMLTextAreaElement) || pasted.length <= longerThan) return;
      event.preventDefault();
      const { value, selectionStart, selectionEnd } = event.target;
      onText(value.slice(0, selectionStart) + pasted + value.slice(selectionEnd));
    };
    document.addEventListener('paste', onPaste);
    return () => document.removeEventListener('paste', onPaste);
  }, [longerThan, onText]);
}
