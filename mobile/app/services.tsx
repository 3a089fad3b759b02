import { router, useLocalSearchParams } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MediaShelf } from '@/components/media/MediaShelf';
import { Page } from '@/components/shell/Page';
import { ChoiceChip } from '@/components/ui/Chip';
import { optionsOf } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { useVentures } from '@/hooks/useVentures';
import { words } from '@/i18n';
import { openUpload } from '@/lib/navigation';
import { useIsEmployee } from '@/store/identity';

const TABS = optionsOf(words.media.tabs);

/** Flyers, brochures, gallery and videos: of every venture, or of the one that the route names. */
export default function ServicesScreen(): ReactNode {
  const params = useLocalSearchParams<{ venture?: string; kind?: string }>();
  const kind = TABS.find(({ value }) => value === params.kind)?.value ?? 'flyer';
  const { list } = useVentures();
  const title = list?.ventures.find(({ id }) => id === params.venture)?.name ?? words.media.services;
  const upload = useIsEmployee() && (
    <IconButton glyph={Upload} label={words.media.upload} onPress={() => openUpload(params.venture, kind)} />
  );
  return (
    <Page menu scroll={false} title={title} actions={upload}>
      <View role="tablist" className="flex-row flex-wrap gap-2 border-b border-line bg-surface px-4 py-2.5">
        {TABS.map(({ value, label }) => (
          <ChoiceChip
            key={value}
            role="tab"
            label={label}
            chosen={value === kind}
            onPress={() => router.setParams({ kind: value })}
          />
        ))}
      </View>
      <MediaShelf key={kind} kind={kind} ventureId={params.venture} list={list} />
    </Page>
  );
}
