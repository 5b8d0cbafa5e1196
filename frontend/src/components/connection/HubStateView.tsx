import type { ReactNode } from 'react';

import { refreshHubQueries } from '../../api/queryClient';
import { useHubRoute, useOfflineReason } from '../../hooks/useConnection';
import { useCurrentHub } from '../../hooks/useHubs';
import { useReportedState } from '../../hooks/useReportedState';
import { ErrorState } from '../common';
import { HubOfflineBanner, OFFLINE_TEXT } from './HubOfflineBanner';
import { RemoteAccessOffBanner } from './RemoteAccessOffBanner';

type Props = { skeleton: ReactNode; children: ReactNode };

function MissingState({ skeleton }: Pick<Props, 'skeleton'>) {
  const hubId = useCurrentHub().id;
  const route = useHubRoute();
  const reason = useOfflineReason() ?? 'hub_offline';
  if (route === 'connecting') return skeleton;
  if (reason === 'remote_disabled') return <RemoteAccessOffBanner />;
  return (
    <ErrorState
      title={OFFLINE_TEXT[reason].title}
      message={OFFLINE_TEXT[reason].advice}
      onRetry={() => refreshHubQueries(hubId)}
    />
  );
}

/** Renders `children` once the hub has a reported state, under a banner while it is not live. */
export function HubStateView({ skeleton, children }: Props) {
  const hasState = useReportedState(() => true);
  if (!hasState) return <MissingState skeleton={skeleton} />;
  return (
    <>
      <HubOfflineBanner />
      {children}
    </>
  );
}
