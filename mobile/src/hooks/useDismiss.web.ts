import { useEffect } from 'react';

const FOCUSABLE = 'button:not(:disabled), input, textarea, [tabindex="0"]';

const stopsInDialog = (): HTMLElement[] => [
  ...document.querySelectorAll<HTMLElement>(`[role="dialog"] :is(${FOCUSABLE})`),
];

/** Keeps the Tab key inside the open dialog. */
function trapFocus(event: KeyboardEvent): void {
  const stops = stopsInDialog();
  const at = stops.indexOf(document.activeElement as HTMLElement);
  event.preventDefault();
  stops.at(event.shiftKey ? Math.max(at, 0) - 1 : (at + 1) % stops.length)?.focus();
}

/** Closes an overlay on Escape, and holds the keyboard's focus while it is open. */
export function useDismiss(onDismiss: () => void): void {
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    // Only for someone using the keyboard: moving the focus costs a layout.
    if (!opener?.matches(':focus-visible')) return undefined;
    stopsInDialog()[0]?.focus({ preventScroll: true });
    return () => opener.focus({ preventScroll: true });
  }, []);

  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') onDismiss();
      if (event.key === 'Tab') trapFocus(event);
    };
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onDismiss]);
}
