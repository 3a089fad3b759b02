import type { ReactNode } from 'react';
import type { BoxProps } from './Box';

export function Box({ className = '', ...rest }: BoxProps): ReactNode {
  return <div className={`like-a-view ${className}`} {...rest} />;
}
