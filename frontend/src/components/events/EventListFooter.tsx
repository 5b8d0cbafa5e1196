import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, Text } from '../common';

type Props = {
  hasNextPage: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  onLoad: () => void;
};

export function EventListFooter({
  hasNextPage,
  isLoading,
  hasFailed,
  onLoad,
}: Props) {
  const isRetry = hasFailed && !isLoading;
  return (
    <View style={styles.footer}>
      {(isRetry || !hasNextPage) && (
        <Text variant="caption" color="muted" centered>
          {isRetry ? "Couldn't load older events." : 'No older events'}
        </Text>
      )}
      {hasNextPage && (
        <Button
          label={isRetry ? 'Retry' : 'Older events'}
          variant="text"
          loading={isLoading}
          onPress={onLoad}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.lg },
});
