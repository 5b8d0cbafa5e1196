export function SystemSettingsScreen() {
  return null;
}
