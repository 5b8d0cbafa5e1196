import { useUpdateUser } from '../../../hooks/useAccount';
import { useIsServerReachable } from '../../../hooks/useConnection';
import { useUnits } from '../../../hooks/useUser';
import { showResultToast } from '../../../utils/showResultToast';
import { Card, RowContent, SegmentedSwitch, Spinner } from '../../common';

export const UNIT_LABELS = { gal: 'Gallons', L: 'Liters' };

const UNIT_OPTIONS = (['gal', 'L'] as const).map((value) => ({
  value,
  label: UNIT_LABELS[value],
}));

export function UnitsCard() {
  const currentUnits = useUnits();
  const isServerReachable = useIsServerReachable();
  const { mutateAsync: updateUser, isPending } = useUpdateUser();
  return (
    <Card>
      <RowContent
        icon="cup-water"
        title="Units"
        subtitle="Just for you, in the app and in notifications"
        trailing={isPending && <Spinner />}
      />
      <SegmentedSwitch
        label="Units"
        options={UNIT_OPTIONS}
        value={currentUnits}
        disabled={!isServerReachable || isPending}
        onChange={(units) =>
          showResultToast(
            updateUser({ units }),
            `Showing ${UNIT_LABELS[units].toLowerCase()}`,
          )
        }
      />
    </Card>
  );
}
