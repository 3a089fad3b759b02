import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { richTextPage } from './rich-text-page';
import type { RichTextProps } from './RichText';

/** The sandbox leaves scripts off, and lets a link open a tab of its own. */
export function RichText({ html, title }: RichTextProps): ReactNode {
  const page = richTextPage(html, usePalette(), '_blank');
  return (
    <iframe
      title={title}
      srcDoc={page}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      style={{ flex: 1, border: 0 }}
    />
  );
}
