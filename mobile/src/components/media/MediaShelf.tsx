import type { Media, MediaKind } from '@plot/domain';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { MENU_CLEARANCE } from '@/components/shell/FloatingMenu';
import type { Glyph } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { NotLoaded, Placeholder } from '@/components/ui/Placeholder';
import { LinkRow } from '@/components/ui/Rows';
import { Tap } from '@/components/ui/Tap';
import { useMediaList, useOpenMedia } from '@/hooks/useMedia';
import { words } from '@/i18n';
import { openUpload } from '@/lib/navigation';
import type { VentureList } from '@/lib/sync/venture-list';
import { useIsEmployee } from '@/store/identity';
import { MediaImage } from './MediaImage';
import { Slideshow } from './Slideshow';

interface MediaShelfProps {
  kind: keyof typeof words.media.tabs;
  ventureId: string | undefined;
  list: VentureList | undefined;
}

export const KIND_GLYPHS: Record<MediaKind, Glyph> = {
  brochure: FileText,
  flyer: FileText,
  video: CirclePlay,
  gallery: ImageIcon,
  layout: ImageIcon,
  cover: ImageIcon,
};

export function ownerName({ ventureId }: Media, list: VentureList | undefined): string {
  return ventureId
    ? (list?.ventures.find(({ id }) => id === ventureId)?.name ?? '')
    : words.media.companyWide;
}

/** The media of one kind: a grid for the gallery, and rows that open the in-app browser for the rest. */
export function MediaShelf({ kind, ventureId, list }: MediaShelfProps): ReactNode {
  const { data, error, refetch } = useMediaList({ kind, ventureId });
  const isEmployee = useIsEmployee();
  const open = useOpenMedia();
  const [slide, setSlide] = useState<number>();
  if (!data) return <NotLoaded error={error} onRetry={() => void refetch()} />;

  const tile = ({ item, index }: { item: Media; index: number }): ReactElement => (
    <Tap
      aria-label={item.title}
      onPress={() => setSlide(index)}
      className="m-1 aspect-square overflow-hidden rounded-xl bg-line"
    >
      <MediaImage id={item.id} size="small" />
    </Tap>
  );
  const row = ({ item }: { item: Media }): ReactElement => (
    <View className="m-1 rounded-2xl border border-line bg-surface px-3 py-1">
      <LinkRow
        glyph={KIND_GLYPHS[kind]}
        title={item.title}
        detail={ownerName(item, list)}
        onPress={() => open(item)}
      />
    </View>
  );

  return (
    <>
      <PagedList
        items={data}
        question={kind}
        numColumns={kind === 'gallery' ? 3 : 1}
        renderItem={kind === 'gallery' ? tile : row}
        contentContainerStyle={{ padding: 12, paddingBottom: MENU_CLEARANCE }}
        ListEmptyComponent={
          <Placeholder
            glyph={KIND_GLYPHS[kind]}
            title={words.media.none[kind]}
            body={isEmployee ? undefined : words.media.noneHint}
            action={isEmployee && { label: words.media.upload, onPress: () => openUpload(ventureId, kind) }}
          />
        }
      />
      {slide !== undefined && <Slideshow pictures={data} start={slide} onClose={() => setSlide(undefined)} />}
    </>
  );
}
