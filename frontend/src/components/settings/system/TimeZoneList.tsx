import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import {
  listTimeZones,
  searchTimeZones,
  type TimeZoneOption,
} from '../../../utils/timeZones';
import { Card, Divider, EmptyState, RadioRow } from '../../common';

type Props = {
  query: string;
  /** Listed first while `query` is blank, followed by the other zones of its country. */
  currentZone?: TimeZoneOption;
  disabled: boolean;
  onSelect: (zone: TimeZoneOption) => unknown;
};

export function TimeZoneList({
  query,
  currentZone,
  disabled,
  onSelect,
}: Props) {
  const zones = query.trim()
    ? searchTimeZones(query)
    : listTimeZones(currentZone);
  if (zones.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="No time zone found"
        message="Try your country or the nearest large city."
      />
    );
  }
  return (
    <Card style={styles.card}>
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={zones}
        keyExtractor={(zone) => zone.name}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        renderItem={({ item: zone }) => (
          <RadioRow
            title={
              zone.label.startsWith(zone.country)
                ? zone.label
                : `${zone.country} · ${zone.label}`
            }
            subtitle={zone.cities.join(', ')}
            checked={zone === currentZone}
            disabled={disabled}
            onPress={() => onSelect(zone)}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
});
