import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

/** A plain element. react-native-web's Text costs several times as much to redraw, and a list is mostly text. */
export function BareText({
  className,
  numberOfLines,
  selectable,
  testID,
  role,
  children,
  ...rest
}: TextProps): ReactNode {
  const Tag = role === 'heading' ? 'h1' : 'span';
  const flow = numberOfLines === 1 ? 'truncate' : 'whitespace-pre-wrap break-words';
  return (
    <Tag
      dir="auto"
      role={role === 'alert' ? role : undefined}
      aria-hidden={rest['aria-hidden']}
      data-testid={testID}
      className={`${flow} ${selectable ? 'select-text' : ''} ${className}`}
    >
      {children}
    </Tag>
  );
}
