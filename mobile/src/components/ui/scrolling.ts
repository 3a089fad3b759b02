/** Nothing lifts a list above the keyboard, so dragging the list puts the keyboard away. */
export const SCROLLING = { keyboardDismissMode: 'on-drag' } as const;
