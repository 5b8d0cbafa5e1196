export function IrrigationScheduleScreen() {
  return null;
}
