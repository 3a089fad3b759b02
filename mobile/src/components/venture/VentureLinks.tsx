import type { Venture } from '@plot/domain';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Images from 'lucide-react-native/icons/images';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { words } from '@/i18n';
import { useIsEmployee } from '@/store/identity';

/** The way to a venture's whole list of plots and, for employees, to its editors. */
export function VentureLinks({ venture }: { venture: Venture }): ReactNode {
  const { id } = venture;
  const office = (pathname: '/office/plot' | '/office/paste' | '/office/sectors' | '/office/media') => () =>
    router.push({ pathname, params: { venture: id } });
  return (
    <Section>
      <View>
        <LinkRow
          glyph={List}
          title={words.plot.all}
          detail={words.ventures.breakdown(venture)}
          onPress={() => router.push({ pathname: '/venture/[id]/plots', params: { id } })}
        />
        {useIsEmployee() && (
          <>
            <LinkRow
              glyph={ClipboardPaste}
              title={words.paste.title}
              detail={words.paste.detail}
              onPress={office('/office/paste')}
            />
            <LinkRow glyph={Plus} title={words.editor.addPlot} onPress={office('/office/plot')} />
            <LinkRow glyph={Grid2x2} title={words.editor.sectors} onPress={office('/office/sectors')} />
            <LinkRow
              glyph={Images}
              title={words.media.manage}
              detail={words.media.manageDetail}
              onPress={office('/office/media')}
            />
          </>
        )}
      </View>
    </Section>
  );
}
