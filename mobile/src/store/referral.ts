import { create } from 'zustand';

/** The associate's code in the link that brought this visitor, and the venture that it opened. */
export const useReferral = create<{ referral: { code: string; ventureName: string } | null }>(() => ({
  referral: null,
}));
