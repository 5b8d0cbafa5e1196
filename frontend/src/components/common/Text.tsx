import { Text as NativeText, type TextProps } from 'react-native';

import {
  getMaxFontScale,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
