import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

export interface BoxProps extends Pick<ViewProps, 'className' | 'children' | 'aria-hidden' | 'aria-label'> {
  role?: 'group';
  style?: { flexGrow?: number; flexBasis?: number; aspectRatio?: number; paddingTop?: number };
}

/** A View that only lays out its children, for what is redrawn at every tap or key. */
export const Box = View as ComponentType<BoxProps>;
