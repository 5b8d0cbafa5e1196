import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  radius,
  size,
  spacing,
  useLayout,
  useTheme,
  type Tone,
} from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useSheetLifecycle } from './useSheetLifecycle';

export type SheetProps = {
  visible: boolean;
  onDismiss: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Mounted only while the sheet is shown, outside the screen's React context. */
  children?: ReactNode;
};

/** A bottom sheet on a phone and a dialog on a tablet. */
export function Sheet(props: SheetProps) {
  const { visible, onDismiss } = props;
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const { progress, isMounted } = useSheetLifecycle(visible, onDismiss);
  useAnnouncement(visible ? props.title : undefined);

  // The exit animation shows the content that the sheet had while it was visible.
  const [content, setContent] = useState(props);
  if (visible && content !== props) setContent(props);

  if (!isMounted) return null;
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isTablet ? spacing.xl : 320, 0],
  });
  return (
    <Portal>
      <Animated.View
        aria-hidden={!visible}
        style={[
          styles.overlay,
          isTablet && styles.centered,
          {
            paddingTop: insets.top + spacing.xl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            backgroundColor: colors.scrim,
            opacity: progress,
            pointerEvents: visible ? 'auto' : 'none',
          },
        ]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={content.title}
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            isTablet ? styles.dialog : { paddingBottom: insets.bottom },
            { backgroundColor: colors.card, transform: [{ translateY }] },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {content.icon && (
              <IconTile icon={content.icon} tone={content.tone} />
            )}
            <View style={styles.texts}>
              <Text role="heading" variant="headline">
                {content.title}
              </Text>
              {!!content.message && (
                <Text color="muted">{content.message}</Text>
              )}
            </View>
            {content.children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', paddingBottom: spacing.xl },
  sheet: {
    width: '100%',
    maxWidth: size.contentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  dialog: { maxWidth: size.formWidth, borderRadius: radius.sheet },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.xl },
  texts: { gap: spacing.xs, marginBottom: spacing.xs },
});
