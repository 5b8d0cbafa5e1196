import { useMutation } from '@tanstack/react-query';

import { changePassword, deleteUser, updateUser } from '../api/user';
import { endSession, setUser } from '../stores/session';
import { showToast } from '../utils/toast';

export function useUpdateUser() {
  return useMutation({ mutationFn: updateUser, onSuccess: setUser });
}

export function useChangePassword() {
  return useMutation({ mutationFn: changePassword });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: deleteUser,
    onSuccess: () => {
      endSession();
      showToast('success', 'Your account was deleted');
    },
  });
}
