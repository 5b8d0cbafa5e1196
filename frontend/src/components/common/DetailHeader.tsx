import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  status?: ReactNode;
};

/** The first card of a detail screen. */
export function DetailHeader({ icon, tone, title, subtitle, status }: Props) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {subtitle}
        </Text>
      </View>
      {status}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
