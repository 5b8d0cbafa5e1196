import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HubEvent } from '../../api/types';
import { useUser } from '../../hooks/useUser';
import { radius, useTheme } from '../../theme';
import { describeEvent } from '../../utils/eventText';
import { formatTime, toHomeDate } from '../../utils/time';
import { Divider, ListRow } from '../common';

type Props = {
  event: HubEvent;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  isSelected: boolean;
  onSelect: (event: HubEvent) => void;
};

/** The rows of a day are separate list cells that together look like one card. */
export const EventRow = memo(function EventRow({
  event,
  isFirstOfDay,
  isLastOfDay,
  isSelected,
  onSelect,
}: Props) {
  const { colors } = useTheme();
  const { id: userId, units } = useUser();
  const description = describeEvent(event, { units, userId });
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.card },
        isFirstOfDay && styles.first,
        isLastOfDay && styles.last,
      ]}
    >
      {!isFirstOfDay && <Divider />}
      <ListRow
        {...description}
        value={formatTime(toHomeDate(event.createdAt))}
        chevron={false}
        selected={isSelected}
        onPress={() => onSelect(event)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
