import { useNavigation } from '@react-navigation/native';

import {
  Banner,
  DetailHeader,
  ListRow,
  RowGroup,
  Screen,
} from '../components/common';
import { SignOutRow } from '../components/settings/account/SignOutRow';
import { useIsServerReachable } from '../hooks/useConnection';
import { useUser } from '../hooks/useUser';

export function AccountScreen() {
  const navigation = useNavigation();
  const { email } = useUser();
  const isServerReachable = useIsServerReachable();
  return (
    <Screen>
      {!isServerReachable && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title="You're offline"
          message="Connect to the internet to change your account."
        />
      )}
      <DetailHeader
        icon="account"
        tone="primary"
        title="Signed in"
        subtitle={email}
      />
      <RowGroup>
        <ListRow
          icon="lock"
          title="Change password"
          disabled={!isServerReachable}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="account-remove"
          tone="error"
          title="Delete account"
          titleColor="error"
          subtitle="Also removes the homes you own"
          disabled={!isServerReachable}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
