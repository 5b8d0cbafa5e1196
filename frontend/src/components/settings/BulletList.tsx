import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../theme';
import { Icon, Text, type IconName } from '../common';

type Props = { items: string[]; icon: IconName; iconColor: ColorName };

export function BulletList({ items, icon, iconColor }: Props) {
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Icon name={icon} size={20} color={iconColor} />
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
