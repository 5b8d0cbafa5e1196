import type { Role } from '../../../api/types';
import { useHubs } from '../../../hooks/useHubs';
import { useUser } from '../../../hooks/useUser';
import { Card, RowContent } from '../../common';
import { BulletList } from '../BulletList';
import { ReleaseEffects } from '../home/ReleaseEffects';

/** What deleting the account erases. */
export function DeletionEffects() {
  const { email } = useUser();
  const { hubs = [] } = useHubs();
  const getHomeNames = (role: Role) =>
    hubs.filter((hub) => hub.role === role).map(({ name }) => name);
  const ownedHomeNames = getHomeNames('owner');
  const erasedItems = [
    'Your account and notification choices are erased, and every phone is signed out.',
    ...getHomeNames('member').map(
      (name) => `You leave ${name} and stop getting its alerts.`,
    ),
  ];
  return (
    <>
      <Card>
        <RowContent
          icon="account-remove"
          tone="error"
          title={email}
          subtitle="This can't be undone"
        />
        <BulletList items={erasedItems} icon="close" iconColor="error" />
      </Card>
      {ownedHomeNames.length > 0 && (
        <Card>
          <RowContent
            icon="home-remove"
            tone="error"
            title={ownedHomeNames.join(', ')}
            subtitle="Each home that you own is removed"
          />
          <ReleaseEffects />
        </Card>
      )}
    </>
  );
}
