import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type SheetContent = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Mounted only while the sheet is shown, outside the screen's React context. */
  children?: ReactNode;
};

/** `hidden` keeps the state of `children`. */
type Props = SheetContent & { hidden?: boolean };

export function SheetBody({
  title,
  message,
  icon,
  tone,
  children,
  hidden,
}: Props) {
  useAnnouncement(hidden ? undefined : title);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, hidden && styles.hidden]}
      contentContainerStyle={styles.content}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {!!message && <Text color="muted">{message}</Text>}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  hidden: { display: 'none' },
  content: { gap: spacing.md, padding: spacing.xl },
  texts: { gap: spacing.xs, marginBottom: spacing.xs },
});
