import type { Colour } from '@/hooks/usePalette';

/** A whole page around the server's sanitised HTML. It can load nothing and run nothing. */
export function richTextPage(
  html: string,
  { surface, ink, brand }: Record<Colour, string>,
  linkTarget: string,
): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Page</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<base target="${linkTarget}">
<style>
body { margin: 0; padding: 4px 16px 80px; background: ${surface}; color: ${ink}; font: 16px/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
h1, h2, h3 { font-size: 19px; line-height: 1.3; margin: 20px 0 8px }
ul, ol { padding-left: 22px }
a { color: ${brand} }
</style></head><body>${html}</body></html>`;
}
