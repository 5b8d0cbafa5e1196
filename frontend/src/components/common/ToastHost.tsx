import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { radius, shadow, size, spacing, useTheme } from '../../theme';
import type { ToastType } from '../../utils/toast';
import { RowContent, type RowContentProps } from './RowContent';

type Appearance = Pick<RowContentProps, 'icon' | 'tone'>;

const APPEARANCES: Record<ToastType, Appearance> = {
  success: { icon: 'check', tone: 'success' },
  error: { icon: 'alert-circle', tone: 'error' },
  info: { icon: 'information', tone: 'primary' },
};

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>) {
  const { colors, isDark } = useTheme();
  if (!text1) return null;
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={[
        styles.toast,
        { backgroundColor: isDark ? colors.raised : colors.card },
      ]}
    >
      <RowContent
        {...APPEARANCES[type as ToastType]}
        title={text1}
        subtitle={text2}
      />
    </View>
  );
}

function renderToast(params: ToastConfigParams<unknown>) {
  return <ToastCard {...params} />;
}

const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + size.header} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: size.formWidth,
    padding: spacing.md,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
});
