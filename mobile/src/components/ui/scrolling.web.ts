/** Rows drawn beyond the edges of the screen are paid for again at each change of filter. */
export const SCROLLING = { drawDistance: 80 } as const;
