import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TapProps extends Pick<
  PressableProps,
  'className' | 'testID' | 'hitSlop' | 'aria-label' | 'aria-checked' | 'aria-selected'
> {
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** Anything that can be pressed: a button to a screen reader, dimmed under the thumb. */
export function Tap({ className = '', onPress, ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={() => onPress()}
      {...rest}
    />
  );
}
