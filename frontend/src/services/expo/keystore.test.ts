import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { keystore } from './keystore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

it('returns a stored value', async () => {
  await keystore.setItem('token', 'secret');
  expect(await keystore.getItem('token')).toBe('secret');
});

it('returns null for a removed value', async () => {
  await keystore.setItem('token', 'secret');
  await keystore.removeItem('token');
  expect(await keystore.getItem('token')).toBeNull();
});

it('stores values that do not migrate to another device', async () => {
  await keystore.setItem('token', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('returns null for a value of a deleted installation', async () => {
  await keystore.setItem('token', 'secret');
  await AsyncStorage.clear();
  expect(await keystore.getItem('token')).toBeNull();
});
