import { ActivityIndicator } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

type Props = { color?: ColorName };

/** A decorative spinner; the text beside it says what is in progress. */
export function Spinner({ color = 'primary' }: Props) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
