import { create } from 'zustand';

/** How many sheets and menus are open over the screens. */
export const useOverlays = create<number>(() => 0);
