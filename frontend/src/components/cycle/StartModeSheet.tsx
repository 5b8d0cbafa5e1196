import type { StartMode } from '../../api/types';
import { useReportedState } from '../../hooks/useReportedState';
import { formatTimeOfDay } from '../../utils/time';
import { Button, Sheet } from '../common';

type Props = {
  visible: boolean;
  title: string;
  deviceName: string;
  disabled: boolean;
  onSelect: (startMode: StartMode) => unknown;
  onDismiss: () => void;
};

export function StartModeSheet({
  deviceName,
  disabled,
  onSelect,
  ...sheetProps
}: Props) {
  const nightlyTime = useReportedState(
    ({ settings }) => settings?.nightlyCycleTime,
  );
  return (
    <Sheet
      {...sheetProps}
      icon="autorenew"
      message={`${deviceName} doesn't treat your water while its cycle runs.`}
    >
      <Button
        label="Start now"
        icon="play"
        disabled={disabled}
        onPress={() => onSelect('now')}
      />
      <Button
        label={`Tonight at ${nightlyTime ? formatTimeOfDay(nightlyTime) : 'the set time'}`}
        icon="weather-night"
        variant="tonal"
        disabled={disabled}
        onPress={() => onSelect('tonight')}
      />
      <Button
        label="Cancel"
        variant="outlined"
        onPress={sheetProps.onDismiss}
      />
    </Sheet>
  );
}
