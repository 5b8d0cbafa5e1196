import { useState } from 'react';

import type { DiscoveredHub } from '../../connection/discovery';
import { useHubs } from '../../hooks/useHubs';
import { ListRow, RowGroup } from '../common';
import { ClaimedHubSheet } from './ClaimedHubSheet';

type Props = {
  foundHubs: DiscoveredHub[];
  onPick: (hub: DiscoveredHub) => void;
};

export function FoundHubs({ foundHubs, onPick }: Props) {
  const { hubs: homes = [] } = useHubs();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getRowProps(hub: DiscoveredHub) {
    const home = homes.find(({ id }) => id === hub.hubId);
    if (home) {
      return { tone: 'success', subtitle: `Your hub at ${home.name}` } as const;
    }
    if (hub.claimed) {
      return {
        tone: 'neutral',
        subtitle: 'Already set up',
        onPress: () => setIsSheetVisible(true),
      } as const;
    }
    return { subtitle: 'Ready to set up', onPress: () => onPick(hub) };
  }

  const unclaimedFirst = [...foundHubs].sort(
    (first, second) => Number(first.claimed) - Number(second.claimed),
  );
  return (
    <>
      <RowGroup>
        {unclaimedFirst.map((hub) => (
          <ListRow
            key={hub.address}
            icon="router-wireless"
            title={`Hub ${hub.serial}`}
            {...getRowProps(hub)}
          />
        ))}
      </RowGroup>
      <ClaimedHubSheet
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
