import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeystoreService } from '../types';

/** Keeps the session token and signing keys out of backups restored on another device. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * The iOS keychain outlives the app, unlike AsyncStorage and the push permission. An item without
 * its marker belongs to a deleted installation.
 */
function getMarkerKey(key: string): string {
  return `keystore.${key}`;
}

export const keystore: KeystoreService = {
  async getItem(key) {
    const isMarked = (await AsyncStorage.getItem(getMarkerKey(key))) !== null;
    return isMarked ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },
  async setItem(key, value) {
    // Both start at once, so that a later `removeItem` cannot overtake the write.
    await Promise.all([
      SecureStore.setItemAsync(key, value, OPTIONS),
      AsyncStorage.setItem(getMarkerKey(key), 'true'),
    ]);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
