import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { usePalette } from '@/hooks/usePalette';
import { openOutside } from '@/lib/outside';
import { richTextPage } from './rich-text-page';

export interface RichTextProps {
  html: string;
  title: string;
}

/** Links open outside the app, so the view only ever holds our page. */
function staysHere({ url }: { url: string }): boolean {
  if (url.startsWith('about:')) return true;
  void openOutside(url);
  return false;
}

export function RichText({ html, title }: RichTextProps): ReactNode {
  const palette = usePalette();
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html: richTextPage(html, palette, '_self') }}
      javaScriptEnabled={false}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={staysHere}
      style={{ backgroundColor: palette.surface }}
    />
  );
}
