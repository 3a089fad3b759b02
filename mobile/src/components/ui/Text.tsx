import { memo } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { BareText } from './BareText';

// Line heights leave room for Telugu's marks above and below the line.
const VARIANTS = {
  display: 'font-w700 text-[28px] leading-[36px]',
  title: 'font-w700 text-[22px] leading-[30px]',
  figure: 'font-w700 text-[18px] leading-[25px]',
  section: 'font-w700 text-[16px] leading-[23px]',
  label: 'font-w600 text-[14px] leading-[20px]',
  medium: 'font-w500 text-[14px] leading-[20px]',
  body: 'font-w400 text-[14px] leading-[21px]',
  note: 'font-w500 text-[13px] leading-[18px]',
  tag: 'font-w600 text-[12px] leading-[17px]',
  caption: 'font-w400 text-[12px] leading-[17px]',
  overline: 'font-w600 text-[11px] leading-[16px] uppercase tracking-[1.4px]',
};

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  brand: 'text-brand',
  gold: 'text-gold',
  haze: 'text-haze',
  night: 'text-night',
  'on-brand': 'text-on-brand',
  'on-night': 'text-on-night',
  'available-ink': 'text-available-ink',
  'blocked-ink': 'text-blocked-ink',
  'sold-ink': 'text-sold-ink',
};
export type Tone = keyof typeof TONES;

interface TextProps extends Pick<
  NativeTextProps,
  | 'children'
  | 'className'
  | 'numberOfLines'
  | 'selectable'
  | 'maxFontSizeMultiplier'
  | 'testID'
  | 'aria-hidden'
> {
  role?: 'heading' | 'alert';
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...rest
}: TextProps) {
  return (
    <BareText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...rest}
    />
  );
});
