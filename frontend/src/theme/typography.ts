import type { TextStyle } from 'react-native';

import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import { clamp } from '../utils/clamp';

export const MAX_FONT_SCALE = 2;

export const fontFamily = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
};

export const fontAssets = {
  [fontFamily.regular]: interRegular,
  [fontFamily.medium]: interMedium,
  [fontFamily.semiBold]: interSemiBold,
};

function createTextStyle(
  weight: keyof typeof fontFamily,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {
    fontFamily: fontFamily[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  } satisfies TextStyle;
}

export const typography = {
  display: createTextStyle('semiBold', 50, 58, -1.5),
  brand: createTextStyle('semiBold', 36, 44, -0.9),
  value: createTextStyle('semiBold', 28, 34, -0.7),
  headline: createTextStyle('semiBold', 24, 30, -0.5),
  title: createTextStyle('semiBold', 18, 24, -0.2),
  section: createTextStyle('semiBold', 16, 22),
  label: createTextStyle('semiBold', 15, 20),
  bodyLarge: createTextStyle('regular', 16, 24),
  body: createTextStyle('regular', 15, 21),
  captionStrong: createTextStyle('semiBold', 13, 18),
  caption: createTextStyle('regular', 13, 18),
  small: createTextStyle('medium', 12, 16),
};

export type TextVariant = keyof typeof typography;

const MAX_SCALED_FONT_SIZE = 40;

/** Large variants grow less than body text, as the systems' own text styles do. */
export function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_SCALED_FONT_SIZE / typography[variant].fontSize;
  return clamp(scale, 1, MAX_FONT_SCALE);
}
