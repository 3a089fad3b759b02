import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be pressed: a button to a screen reader, dimmed under the thumb. */
export function Tap({ className = '', ...rest }: PressableProps): ReactNode {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...rest} />;
}
