import type { Paste } from '@plot/domain';
import type { SheetResult, VentureContents } from '@plot/domain/sheet';

/** Work that takes much time or memory and needs no database. Arguments and results go as JSON. */
export interface Jobs {
  readPaste(paste: Paste, venture: VentureContents): Promise<SheetResult>;
  renderImage(folder: string, storageKey: string): Promise<void>;
}

export const IN_THIS_PROCESS: Jobs = {
  readPaste: async (paste, venture) => (await import('@plot/domain/sheet')).readPlotSheet(paste, venture),
  renderImage: async (folder, storageKey) =>
    (await import('../media/images')).renderImage(folder, storageKey),
};
