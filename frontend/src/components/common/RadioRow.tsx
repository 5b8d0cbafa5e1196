import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';

type Props = Omit<RowContentProps, 'trailing'> & {
  checked: boolean;
  onPress: () => unknown;
  disabled?: boolean;
};

export function RadioRow({ checked, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={checked}
      trailing={
        <Icon
          name={checked ? 'radiobox-marked' : 'radiobox-blank'}
          color={checked ? 'primary' : 'muted'}
        />
      }
    />
  );
}
