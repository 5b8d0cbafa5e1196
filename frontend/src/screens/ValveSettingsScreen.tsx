export function ValveSettingsScreen() {
  return null;
}
