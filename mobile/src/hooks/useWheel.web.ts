import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from '@/lib/layout/viewport';

/** Zooms on the wheel, and on a trackpad's pinch, which arrives as a fine wheel with Ctrl held. */
export function useWheel(
  target: RefObject<View | null>,
  onZoom: (factor: number, focus: Point) => void,
): void {
  useEffect(() => {
    const element = target.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const notches = Math.max(-200, Math.min(200, event.deltaY * (event.ctrlKey ? 4 : 1)));
      onZoom(Math.exp(-notches / 400), { x: event.clientX - left, y: event.clientY - top });
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [target, onZoom]);
}
