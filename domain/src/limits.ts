const MB = 1024 * 1024;

/** The stated limits. The app checks them for a quick answer, and the server enforces them. */
export const LIMITS = {
  ventures: 2_000,
  sectorsPerVenture: 500,
  plotsPerVenture: 20_000,
  pastedBytes: 5 * MB,
  pdfBytes: 20 * MB,
  imageBytes: 10 * MB,
  imagePixels: 100_000_000,
} as const;

export const PAGE_SIZE = 50;

/** What a list shows once it has been scrolled to this many pages. */
export function firstPages<T>(items: readonly T[], pages: number): T[] {
  return items.slice(0, pages * PAGE_SIZE);
}
