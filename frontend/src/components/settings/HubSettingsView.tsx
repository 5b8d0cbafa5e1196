import type { ReactNode } from 'react';

import type { Settings } from '../../api/types';
import { useHubSettings } from '../../hooks/useHubSettings';
import { EmptyState, Skeleton } from '../common';
import { HubStateView } from '../connection/HubStateView';

type Props = {
  skeletonHeights: number[];
  /** Shown above the notice while the hub has reported a state but no settings. */
  fallback?: ReactNode;
  children: (settings: Settings) => ReactNode;
};

/** Renders `children` once the hub has reported its settings. */
export function HubSettingsView({
  skeletonHeights,
  fallback,
  children,
}: Props) {
  const settings = useHubSettings();
  return (
    <HubStateView skeleton={<Skeleton heights={skeletonHeights} />}>
      {settings ? (
        children(settings)
      ) : (
        <>
          {fallback}
          <EmptyState
            icon="timer-sand"
            title="Waiting for your hub"
            message="It hasn't sent its settings yet. Keep it plugged in and they'll appear here."
          />
        </>
      )}
    </HubStateView>
  );
}
