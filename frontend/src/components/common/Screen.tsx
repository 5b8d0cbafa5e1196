import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { size, spacing, useLayout } from '../../theme';
import { usePullToRefresh } from './usePullToRefresh';
import { useScreenPadding } from './useScreenPadding';

const MAX_WIDTHS = {
  form: size.formWidth,
  content: size.contentWidth,
  wide: size.wideContentWidth,
};

const FLOATING_BUTTON_CLEARANCE = 72;
const MIN_HEIGHT_WITH_PINNED_FOOTER = 500;

type Props = {
  children: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  onRefresh?: () => Promise<unknown>;
  /**
   * Stays at the bottom of the screen, above the keyboard. It follows the content in a tablet's
   * form, and where it would leave the content too little height.
   */
  footer?: ReactNode;
  floatingButton?: ReactNode;
};

/** The scrolling body of a screen. Its children are stacked with the gap between cards. */
export function Screen({
  children,
  width = 'content',
  onRefresh,
  footer,
  floatingButton,
}: Props) {
  const padding = useScreenPadding();
  const refreshControl = usePullToRefresh(onRefresh);
  const { isTablet, textScale } = useLayout();
  const { height } = useWindowDimensions();
  const isFooterInline =
    (isTablet && width === 'form') ||
    height < MIN_HEIGHT_WITH_PINNED_FOOTER * textScale;
  const isFooterPinned = !!footer && !isFooterInline;
  const columnStyle = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  return (
    <View style={styles.screen}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.grow,
          padding,
          isFooterPinned && { paddingBottom: spacing.sm },
        ]}
      >
        <View
          style={[
            columnStyle,
            styles.grow,
            !!floatingButton && { paddingBottom: FLOATING_BUTTON_CLEARANCE },
          ]}
        >
          {children}
          {!!footer && isFooterInline && (
            <View style={[styles.footer, styles.footerColumn]}>{footer}</View>
          )}
        </View>
      </ScrollView>
      {isFooterPinned && (
        <View style={[styles.footer, padding]}>
          <View style={[columnStyle, styles.footerColumn]}>{footer}</View>
        </View>
      )}
      {floatingButton}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center', gap: spacing.md },
  footer: { paddingTop: spacing.sm },
  footerColumn: { gap: spacing.sm },
});
