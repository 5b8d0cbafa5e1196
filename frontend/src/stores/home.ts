import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type HomeState = { selectedHubId: string | null };

export const useHomeStore = create<HomeState>()(
  persist((): HomeState => ({ selectedHubId: null }), {
    name: 'selectedHome',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectHub(hubId: string | null): void {
  useHomeStore.setState({ selectedHubId: hubId });
}
