import { useNavigation } from '@react-navigation/native';

import { useIsOwner } from '../../hooks/useHubs';
import { useReportedState } from '../../hooks/useReportedState';
import { getCycleKind } from '../../utils/cycleProgress';
import { EmptyState, TwoColumns } from '../common';
import { CycleCard } from './CycleCard';
import { CycleSettingsCard } from './CycleSettingsCard';
import { LeakAlertBanner } from './LeakAlertBanner';

export function CycleCardGrid() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const devices = useReportedState((state) => state.devices) ?? [];
  const cards = devices.flatMap((device) => {
    const kind = getCycleKind(device);
    return kind ? (
      <CycleCard key={device.id} device={device} kind={kind} />
    ) : (
      []
    );
  });

  if (cards.length === 0) {
    return (
      <EmptyState
        icon="autorenew"
        title="No softener or filter yet"
        message={`${isOwner ? 'Add one' : "Ask the home's owner to add one"} to start and follow its cleaning cycles from here.`}
        action={
          isOwner
            ? {
                label: 'Add a device',
                icon: 'plus',
                onPress: () => navigation.navigate('AddDevice'),
              }
            : undefined
        }
      />
    );
  }
  const leftCount = Math.ceil(cards.length / 2);
  return (
    <>
      <LeakAlertBanner />
      <TwoColumns
        left={cards.slice(0, leftCount)}
        right={
          <>
            {cards.slice(leftCount)}
            <CycleSettingsCard />
          </>
        }
      />
    </>
  );
}
