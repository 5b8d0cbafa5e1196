import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Brand } from '../components/auth/Brand';
import { CredentialsForm } from '../components/auth/CredentialsForm';
import { Banner, Screen } from '../components/common';
import { usePendingNavigationStore } from '../stores/pendingNavigation';
import { useSessionStore } from '../stores/session';
import { spacing, useLayout } from '../theme';

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const notice = useSessionStore((state) => state.notice);
  const isInvited = usePendingNavigationStore(
    (state) => state.invitationCode !== undefined,
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Screen width="form">
        <View style={[styles.brand, isTablet && styles.tabletBrand]}>
          <Brand />
        </View>
        {!!notice && (
          <Banner
            tone="warning"
            icon="account-alert-outline"
            title="Your session has ended"
            message={notice}
          />
        )}
        {isInvited && (
          <Banner
            tone="primary"
            icon="email-open-heart-outline"
            title="You're invited"
            message="Sign in or create an account to join the home."
          />
        )}
        <CredentialsForm />
        {isTablet && <View style={styles.tabletSpacer} />}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  brand: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
  tabletBrand: { justifyContent: 'flex-end' },
  tabletSpacer: { flexGrow: 1 },
});
