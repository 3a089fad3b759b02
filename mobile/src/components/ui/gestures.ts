/** Nothing lifts a list above the keyboard, so dragging the list puts the keyboard away. */
export const SCROLLING = { keyboardDismissMode: 'on-drag' } as const;

/** A sheet can be dragged down from anywhere on it. */
export const DRAGGING = { enableContentPanningGesture: true } as const;
