import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme, type ColorName } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontAssets = MaterialCommunityIcons.font;

type Props = { name: IconName; size?: number; color?: ColorName };

type PaperIconProps = { name: string; size: number; color?: string };

/** The form in which Paper's components draw an icon. It is hidden from screen readers. */
export function PaperIcon({ name, size, color }: PaperIconProps) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name as IconName}
      size={size}
      color={color}
    />
  );
}

/** A decorative icon in a color of the theme. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
  const { colors } = useTheme();
  return <PaperIcon name={name} size={size} color={colors[color]} />;
}
