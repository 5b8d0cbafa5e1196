import { spacing } from '../../theme';
import { Text } from '../common';

/** An explanation below a card. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text
      variant="caption"
      color="muted"
      style={{ paddingHorizontal: spacing.xs }}
    >
      {children}
    </Text>
  );
}
