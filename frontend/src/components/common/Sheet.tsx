import { useState } from 'react';
import { Animated, Keyboard, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, spacing, useLayout, useTheme } from '../../theme';
import { Button } from './Button';
import { DISCARD_QUESTION } from './discardQuestion';
import { SheetBody, type SheetContent } from './SheetBody';
import { SetSheetDirtyContext } from './useSheetDiscardGuard';
import { useSheetLifecycle } from './useSheetLifecycle';

export type SheetProps = SheetContent & {
  visible: boolean;
  onDismiss: () => void;
};

/** A bottom sheet on a phone and a dialog on a tablet. */
export function Sheet(props: SheetProps) {
  const { visible, onDismiss } = props;
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestDismissal() {
    if (!isDirty) return onDismiss();
    Keyboard.dismiss();
    setIsConfirmingDiscard(!isConfirmingDiscard);
  }

  const { progress, isMounted } = useSheetLifecycle(visible, {
    onBack: requestDismissal,
    onBlur: onDismiss,
  });
  if (!isMounted && isConfirmingDiscard) setIsConfirmingDiscard(false);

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
          onPress={requestDismissal}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={content.title}
          onAccessibilityEscape={requestDismissal}
          style={[
            styles.sheet,
            isTablet ? styles.dialog : { paddingBottom: insets.bottom },
            { backgroundColor: colors.card, transform: [{ translateY }] },
          ]}
        >
          <SetSheetDirtyContext value={setIsDirty}>
            <SheetBody {...content} hidden={isConfirmingDiscard} />
          </SetSheetDirtyContext>
          {isConfirmingDiscard && (
            <SheetBody {...DISCARD_QUESTION}>
              <Button
                label={DISCARD_QUESTION.confirmLabel}
                variant="danger"
                onPress={onDismiss}
              />
              <Button
                label={DISCARD_QUESTION.cancelLabel}
                variant="outlined"
                onPress={() => setIsConfirmingDiscard(false)}
              />
            </SheetBody>
          )}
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
});
