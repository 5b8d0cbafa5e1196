import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout, type ColorName, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  titleColor?: ColorName;
  /** Muted text at the end of the row; below the title at a large font scale. */
  value?: string;
  trailing?: ReactNode;
};

/** Icon tile, title, subtitle and one trailing control, without padding: a card's heading. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  value,
  trailing,
}: RowContentProps) {
  const { isLargeText } = useLayout();
  const valueText = !!value && (
    <Text variant="caption" color="muted" style={!isLargeText && styles.value}>
      {value}
    </Text>
  );
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
