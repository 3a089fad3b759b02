import type { ReactNode } from 'react';
import type { TapProps } from './Tap';

/** A real button: quicker to redraw than a Pressable, and Space presses it in every role. */
export function Tap({ className = '', onPress, testID, hitSlop, ...rest }: TapProps): ReactNode {
  return (
    <button
      type="button"
      data-testid={testID}
      className={`like-a-view active:opacity-60 ${className}`}
      onClick={(event) => {
        event.stopPropagation();
        onPress();
      }}
      {...rest}
    />
  );
}
