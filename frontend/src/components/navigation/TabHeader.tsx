import type { BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveAlertCount } from '../../hooks/useAlerts';
import { useCurrentHub, useHubs } from '../../hooks/useHubs';
import { radius, size, spacing } from '../../theme';
import { Icon, IconButton, Text, Touchable } from '../common';
import { Header, HeaderTitle } from './Header';
import { HomesSheet } from './HomesSheet';

export function TabHeader({ route, navigation }: BottomTabHeaderProps) {
  const hub = useCurrentHub();
  const { hubs = [] } = useHubs();
  const alertCount = useActiveAlertCount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isDashboard = route.name === 'Dashboard';
  const title = (
    <HeaderTitle>{isDashboard ? hub.name : route.name}</HeaderTitle>
  );
  return (
    <Header
      trailing={
        <>
          <IconButton
            icon="bell-outline"
            label={alertCount > 0 ? `Alerts, ${alertCount} active` : 'Alerts'}
            badgeCount={alertCount}
            onPress={() => navigation.navigate('Alerts')}
          />
          <IconButton
            icon="dots-vertical"
            label="More options"
            onPress={() => setIsSheetVisible(true)}
          />
        </>
      }
    >
      {hubs.length > 1 ? (
        <Touchable
          accessibilityHint="Switches to another home"
          onPress={() => setIsSheetVisible(true)}
          style={styles.switcher}
        >
          <View style={styles.titleRow}>
            {title}
            {isDashboard && <Icon name="chevron-down" size={20} />}
          </View>
          {!isDashboard && (
            <Text
              variant="small"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              centered
            >
              {hub.name}
            </Text>
          )}
        </Touchable>
      ) : (
        title
      )}
      <HomesSheet
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  switcher: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
