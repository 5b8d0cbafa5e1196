import { Divider as PaperDivider } from 'react-native-paper';

import { spacing } from '../../theme';

/** The line between two rows, inset to their content. */
export function Divider() {
  return <PaperDivider bold style={{ marginHorizontal: spacing.lg }} />;
}
