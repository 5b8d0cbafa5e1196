import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField, useScreenPadding } from '../components/common';
import { ServerOfflineBanner } from '../components/settings/ServerOfflineBanner';
import { TimeZoneList } from '../components/settings/system/TimeZoneList';
import { useIsServerReachable } from '../hooks/useConnection';
import { useCurrentHub } from '../hooks/useHubs';
import { useUpdateHub } from '../hooks/useUpdateHub';
import { size, spacing } from '../theme';
import { showResultToast } from '../utils/showResultToast';
import { findTimeZone, type TimeZoneOption } from '../utils/timeZones';

export function TimeZoneScreen() {
  const navigation = useNavigation();
  const padding = useScreenPadding();
  const { timezone } = useCurrentHub();
  const isServerReachable = useIsServerReachable();
  const { mutateAsync: updateHub, isPending } = useUpdateHub();
  const [query, setQuery] = useState('');

  async function selectZone({ name, label }: TimeZoneOption) {
    const update = updateHub({ timezone: name });
    const isSaved = await showResultToast(update, `Time zone set to ${label}`);
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.column}>
        <ServerOfflineBanner />
        <TextField
          label="Search"
          icon="magnify"
          placeholder="City, country or time zone"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
        <TimeZoneList
          query={query}
          currentZone={findTimeZone(timezone)}
          disabled={!isServerReachable || isPending}
          onSelect={selectZone}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.contentWidth,
    gap: spacing.md,
  },
});
