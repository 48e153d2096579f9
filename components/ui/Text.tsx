import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { ChangeAnnouncer } from './announcements';
import { INK, type Ink } from './tones';

const VARIANTS = {
  display: 'font-inter-bold text-[34px] leading-[42px] tracking-[-0.5px]',
  title: 'font-inter-semibold text-[22px] leading-[28px] tracking-[-0.3px]',
  figure: 'font-inter-bold text-[18px] leading-[24px]',
  heading: 'font-inter-semibold text-[17px] leading-[22px]',
  strong: 'font-inter-semibold text-[15px] leading-[20px]',
  row: 'font-inter-medium text-[15px] leading-[20px]',
  body: 'font-inter text-[15px] leading-[22px]',
  label: 'font-inter-semibold text-[13px] leading-[18px]',
  caption: 'font-inter text-[13px] leading-[18px]',
  section: 'font-inter-semibold text-[12px] leading-[16px] tracking-[0.7px] uppercase',
  small: 'font-inter-medium text-[12px] leading-[16px]',
  tiny: 'font-inter-semibold text-[11px] leading-[14px]',
};

/** Text grows with the phone's setting up to this factor. */
export const MAX_TEXT_SCALE = 1.6;

/**
 * With a fixed line height, `adjustsFontSizeToFit` can shrink text that already fits.
 * See https://github.com/react/react-native/issues/52642.
 */
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  ink?: Ink;
  /** Figures of equal width, for amounts. */
  numeric?: boolean;
}

/** With `aria-live`, which native text ignores, changes are announced. `children` must then be plain text. */
export function Text({ variant = 'body', ink = 'ink', numeric, className = '', ...props }: TextProps) {
  const element = (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={`min-w-0 ${VARIANTS[variant]} ${INK[ink]} ${numeric ? 'tabular-nums' : ''} ${className}`}
      {...props}
      style={props.adjustsFontSizeToFit ? [props.style, NATURAL_LINE_HEIGHT] : props.style}
    />
  );
  if (!props['aria-live']) return element;
  return (
    <>
      {element}
      <ChangeAnnouncer text={Children.toArray(props.children).join('')} />
    </>
  );
}
