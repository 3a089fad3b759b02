/** Rows drawn beyond the edges of the screen are paid for again at each change of filter. */
export const SCROLLING = { drawDistance: 80 } as const;

/** Only the handle drags a sheet. Watching its content too would slow every tap, and stop text being selected. */
export const DRAGGING = { enableContentPanningGesture: false } as const;
