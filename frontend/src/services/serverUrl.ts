/**
 * Android permits cleartext traffic app-wide for the hub's local interface, so this
 * check is what keeps passwords and tokens off plain HTTP.
 */
export function parseServerUrl(value: string | undefined): string {
  if (!value || !/^https:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an https:// URL, got "${value ?? ''}"`,
    );
  }
  return value.replace(/\/+$/, '');
}
