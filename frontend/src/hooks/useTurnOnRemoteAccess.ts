import { showResultToast } from '../utils/showResultToast';
import { useUpdateHub } from './useUpdateHub';

export function useTurnOnRemoteAccess() {
  const { mutateAsync, isPending } = useUpdateHub();
  const turnOn = () =>
    showResultToast(
      mutateAsync({ remoteEnabled: true }),
      'Remote access is on',
    );
  return { turnOn, isPending };
}
