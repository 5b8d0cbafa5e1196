import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string; detail?: string };

/** An error that concerns a whole form or a code field. */
export function InlineError({ message, detail }: Props) {
  useAnnouncement([message, detail].join(' '));
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <View style={styles.texts}>
        <Text variant="captionStrong" color="error" style={styles.text}>
          {message}
        </Text>
        {!!detail && (
          <Text variant="caption" color="error" style={styles.text}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
