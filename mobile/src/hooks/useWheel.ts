import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from '@/lib/layout/viewport';

/** Phones have no wheel. */
export function useWheel(
  _target: RefObject<View | null>,
  _onZoom: (factor: number, focus: Point) => void,
): void {}
