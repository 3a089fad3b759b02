import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { moveViewport, WHOLE, type Point, type Rect, type Size, type Viewport } from '@/lib/layout/viewport';

const REDRAW_MS = 120;
const STILL: Point = { x: 0, y: 0 };

interface PanZoom {
  gesture: ComposedGesture;
  /** Follows the fingers on the UI thread. */
  live: SharedValue<Viewport>;
  /** Catches up a few times a second, for what React draws. */
  settled: Viewport;
  zoom: (factor: number, focus: Point) => void;
}

export function usePanZoom(image: Rect, frame: Size, onTap: (point: Point, view: Viewport) => void): PanZoom {
  const live = useSharedValue(WHOLE);
  const [settled, setSettled] = useState(WHOLE);
  const [behind, setBehind] = useState(false);

  useEffect(() => {
    if (!behind) return undefined;
    const timer = setInterval(() => {
      const view = live.get();
      if (view.x === settled.x && view.y === settled.y && view.scale === settled.scale) setBehind(false);
      else setSettled(view);
    }, REDRAW_MS);
    return () => clearInterval(timer);
  }, [behind, live, settled]);

  const zoom = useCallback(
    (factor: number, focus: Point, shift?: Point) => {
      'worklet';
      live.set(moveViewport(live.get(), image, frame, factor, focus, shift ?? STILL));
      scheduleOnRN(setBehind, true);
    },
    [live, image, frame],
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('layout-pinch')
      .onChange((event) => zoom(event.scaleChange, { x: event.focalX, y: event.focalY }));
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => zoom(1, STILL, { x: event.changeX, y: event.changeY }));
    const tap = Gesture.Tap()
      .withTestId('layout-tap')
      .maxDistance(10)
      .onEnd(({ x, y }, success) => {
        if (success) scheduleOnRN(onTap, { x, y }, live.get());
      });
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  }, [zoom, onTap, live]);

  return { gesture, live, settled, zoom };
}
