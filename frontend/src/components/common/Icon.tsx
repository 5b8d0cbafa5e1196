import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme, type ColorName } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontAssets = MaterialCommunityIcons.font;

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
