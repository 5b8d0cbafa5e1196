import { getServices } from '../services';

export async function readSecret<Value>(key: string): Promise<Value | null> {
  const json = await getServices().keystore.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

/** A null `value` removes the item. */
export function writeSecret(key: string, value: object | null): Promise<void> {
  const { keystore } = getServices();
  return value
    ? keystore.setItem(key, JSON.stringify(value))
    : keystore.removeItem(key);
}
