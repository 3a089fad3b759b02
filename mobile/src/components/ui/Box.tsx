import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

export interface BoxProps extends Pick<ViewProps, 'className' | 'children' | 'aria-hidden'> {
  style?: { flexGrow?: number; flexBasis?: number; aspectRatio?: number };
}

/** A View that only lays out its children, for what a list draws many times over. */
export const Box = View as ComponentType<BoxProps>;
