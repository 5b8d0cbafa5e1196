import { StyleSheet, View, type PressableProps } from 'react-native';

import { size, spacing, useLayout, useTheme } from '../../theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type Props = RowContentProps &
  Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-busy'> & {
    onPress?: () => unknown;
    /** Defaults to true for a pressable row without `trailing`. */
    chevron?: boolean;
    /** Highlights the row whose detail is shown beside the list. */
    selected?: boolean;
    disabled?: boolean;
  };

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  value,
  trailing,
  onPress,
  chevron = !!onPress && !trailing,
  selected,
  disabled,
  ...accessibilityProps
}: Props) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const content = (
    <RowContent
      title={title}
      subtitle={subtitle}
      // Large text needs the width of the icon.
      icon={isLargeText ? undefined : icon}
      tone={disabled ? 'neutral' : tone}
      titleColor={disabled ? 'muted' : titleColor}
      value={value}
      trailing={
        <>
          {trailing}
          {chevron && <Icon name="chevron-right" color="muted" />}
        </>
      }
    />
  );
  if (!onPress) {
    // A screen reader cannot reach a control inside an accessible view.
    return (
      <View accessible={!trailing} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, selected && { backgroundColor: colors.raised }]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.field,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
