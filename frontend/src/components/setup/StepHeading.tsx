import { View } from 'react-native';

import { spacing } from '../../theme';
import { Text, useAnnouncement } from '../common';

type Props = { title: string; message: string };

export function StepHeading({ title, message }: Props) {
  useAnnouncement(title);
  return (
    <View style={{ gap: spacing.xs }}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
