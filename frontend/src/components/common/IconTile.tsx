import { StyleSheet, View } from 'react-native';

import { size as sizes, TONES, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({
  icon,
  tone = 'primary',
  size = sizes.iconTile,
}: Props) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[container],
        },
      ]}
    >
      <Icon name={icon} size={size * 0.55} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
