import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';

const VARIANT_CLASSES = {
  figure: 'font-serif text-[64px] leading-[70px]',
  display: 'font-serif text-[38px] leading-[44px]',
  title: 'font-serif text-[34px] leading-[38px]',
  heading: 'font-serif text-[28px] leading-[32px]',
  headline: 'font-inter-semibold text-[16px] leading-[22px]',
  label: 'font-inter-semibold text-[15px] leading-[20px]',
  body: 'font-inter text-[15px] leading-[21px]',
  caption: 'font-inter text-[13px] leading-[18px]',
  captionStrong: 'font-inter-semibold text-[13px] leading-[18px]',
  overline: 'font-inter-semibold text-[11px] uppercase leading-[16px] tracking-[0.8px]',
};

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  tertiary: 'text-tertiary',
  accent: 'text-accent',
  danger: 'text-danger',
  onAccent: 'text-on-accent',
  onImage: 'text-white',
  background: 'text-background',
};

/** The serif sizes start large, so they scale less than body text. */
const MAX_SERIF_SCALE = 1.3;
const MAX_BODY_SCALE = 2;

export type Tone = keyof typeof TONE_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'primary', className, ...props }: TextProps) {
  const variantClasses = VARIANT_CLASSES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        variantClasses.includes('font-serif') ? MAX_SERIF_SCALE : MAX_BODY_SCALE
      }
      className={mergeClasses(variantClasses, TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}
