import { getErrorText } from '../utils/errorText';
import { showToast } from '../utils/toast';
import { useUpdateHub } from './useUpdateHub';

export function useTurnOnRemoteAccess() {
  const { mutateAsync, isPending } = useUpdateHub();
  const turnOn = () =>
    mutateAsync({ remoteEnabled: true }).then(
      () => showToast('success', 'Remote access is on'),
      (error) => showToast('error', getErrorText(error)),
    );
  return { turnOn, isPending };
}
