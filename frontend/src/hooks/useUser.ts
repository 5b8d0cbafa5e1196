import type { Units, User } from '../api/types';
import { useSessionStore } from '../stores/session';

export function useUser(): User {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) throw new Error('useUser was called with no session');
  return user;
}

export function useUnits(): Units {
  return useSessionStore((state) => state.session?.user.units ?? 'gal');
}
