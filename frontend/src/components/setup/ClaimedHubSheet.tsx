import { useNavigation } from '@react-navigation/native';

import { ConfirmSheet } from '../common';

type Props = { visible: boolean; onDismiss: () => void };

export function ClaimedHubSheet({ visible, onDismiss }: Props) {
  const navigation = useNavigation();

  function openJoinHome() {
    onDismiss();
    navigation.navigate('JoinHome');
  }

  return (
    <ConfirmSheet
      visible={visible}
      icon="account-lock-outline"
      title="This hub is already set up"
      message="Ask its owner to invite you. If you've just moved in, press the hub's reset button to erase the previous owner's history, then set it up again."
      confirmLabel="Join a home"
      cancelLabel="Close"
      onConfirm={openJoinHome}
      onDismiss={onDismiss}
    />
  );
}
