import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MediaImage } from '@/components/media/MediaImage';
import { IconButton } from '@/components/ui/IconButton';
import { NotLoaded } from '@/components/ui/Placeholder';
import { usePanZoom } from '@/hooks/usePanZoom';
import { useWheel } from '@/hooks/useWheel';
import { words } from '@/i18n';
import { Failure } from '@/lib/failure';
import type { PlacedPlot } from '@/lib/layout/hotspots';
import { fitImage, onScreen, type Point, type Rect, type Size, type Viewport } from '@/lib/layout/viewport';
import { Hotspots } from './Hotspots';

interface LayoutCanvasProps {
  mediaId: string;
  plots: readonly PlacedPlot[];
  selected: PlacedPlot | undefined;
  /** A tap, with where the image was on screen at that moment. */
  onTap: (point: Point, image: Rect) => void;
}

const ZOOM_BUTTON = 'border border-line bg-surface';

/** The layout drawing with its hotspots, to pinch, pan and tap. */
export function LayoutCanvas({ mediaId, plots, selected, onTap }: LayoutCanvasProps): ReactNode {
  const surface = useRef<View>(null);
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const [natural, setNatural] = useState<Size>();
  const [failed, setFailed] = useState(false);
  const image = useMemo(() => fitImage(natural ?? frame, frame), [natural, frame]);

  const tapped = useCallback(
    (point: Point, view: Viewport) => natural && onTap(point, onScreen(image, view)),
    [natural, onTap, image],
  );
  const fail = useCallback(() => setFailed(true), []);
  const { gesture, live, settled, zoom } = usePanZoom(image, frame, tapped);
  useWheel(surface, zoom);
  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const centre = { x: frame.width / 2, y: frame.height / 2 };

  return (
    <View
      ref={surface}
      testID="layout-canvas"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setFrame({ width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: 'left top' }, moved]}>
            {!failed && (
              <MediaImage
                id={mediaId}
                size="large"
                alt={words.layout.alt}
                contentFit="contain"
                allowDownscaling={false}
                onLoad={({ source }) => setNatural(source)}
                onError={fail}
              />
            )}
            {natural && (
              <Hotspots plots={plots} selected={selected} image={image} frame={frame} view={settled} />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {natural ? (
        <View className="absolute bottom-3 left-4 flex-row gap-2">
          <IconButton
            glyph={Minus}
            label={words.layout.zoomOut}
            onPress={() => zoom(0.5, centre)}
            className={ZOOM_BUTTON}
          />
          <IconButton
            glyph={Plus}
            label={words.layout.zoomIn}
            onPress={() => zoom(2, centre)}
            className={ZOOM_BUTTON}
          />
        </View>
      ) : (
        <NotLoaded error={failed && Failure.unanswered('unreachable')} onRetry={() => setFailed(false)} />
      )}
    </View>
  );
}
