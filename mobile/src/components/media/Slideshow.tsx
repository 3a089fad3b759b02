import type { Media } from '@plot/domain';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';
import { MediaImage } from './MediaImage';

interface SlideshowProps {
  pictures: Media[];
  start: number;
  onClose: () => void;
}

/** Pictures on the whole screen, one to a swipe. */
export function Slideshow({ pictures, start, onClose }: SlideshowProps): ReactNode {
  const pages = useRef<FlatList<Media>>(null);
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(start);
  const step = (by: number): void =>
    pages.current?.scrollToIndex({
      index: (shown + by + pictures.length) % pictures.length,
      animated: false,
    });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={words.media.tabs.gallery}
    >
      <View className="flex-1 bg-black">
        <StatusBar style="light" />
        <FlatList
          ref={pages}
          testID="slideshow"
          horizontal
          pagingEnabled
          focusable
          showsHorizontalScrollIndicator={false}
          data={pictures}
          initialScrollIndex={start}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => (
            <View style={{ width, height }}>
              <MediaImage id={item.id} size="large" contentFit="contain" alt={item.title} />
            </View>
          )}
        />
        <View className="absolute right-3" style={{ top: top + 8 }}>
          <IconButton
            glyph={X}
            tone="on-night"
            label={words.common.close}
            onPress={onClose}
            className="bg-glass"
          />
        </View>
        <View
          className="absolute inset-x-3 flex-row items-center gap-3 rounded-3xl bg-glass p-1"
          style={{ bottom: bottom + 12 }}
        >
          <IconButton
            glyph={ChevronLeft}
            tone="on-night"
            label={words.media.previous}
            onPress={() => step(-1)}
          />
          <Text variant="medium" tone="on-night" className="flex-1 text-center">
            {words.media.slide(pictures[shown]?.title ?? '', shown + 1, pictures.length)}
          </Text>
          <IconButton glyph={ChevronRight} tone="on-night" label={words.media.next} onPress={() => step(1)} />
        </View>
      </View>
    </Modal>
  );
}
