import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ComponentProps<typeof Button>;
};

/** Centers itself in the free space of its parent. */
export function EmptyState({ icon, tone, title, message, action }: Props) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        {!!message && (
          <Text color="muted" centered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { maxWidth: 340, gap: spacing.xs },
  action: { minWidth: 160, paddingHorizontal: spacing.xl },
});
