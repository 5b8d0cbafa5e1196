export function RemoteAccessScreen() {
  return null;
}
