import type { NotificationPreference } from '../../../api/types';
import { useIsServerReachable } from '../../../hooks/useConnection';
import { useUpdateNotificationPreference } from '../../../hooks/useNotificationPreferences';
import { EVENT_TYPES } from '../../../utils/eventTypes';
import { showResultToast } from '../../../utils/showResultToast';
import { Icon, ListRow, SwitchRow } from '../../common';

type Props = { preference: NotificationPreference; description: string };

export function PreferenceRow({ preference, description }: Props) {
  const { eventType, locked } = preference;
  const { label, icon, tone } = EVENT_TYPES[eventType];
  const isServerReachable = useIsServerReachable();
  const { mutateAsync, isPending } = useUpdateNotificationPreference();
  const content = { icon, tone, title: label, subtitle: description };
  if (locked) {
    return (
      <ListRow
        {...content}
        trailing={<Icon name="lock" size={20} color="muted" />}
      />
    );
  }
  return (
    <SwitchRow
      {...content}
      value={preference.enabled}
      loading={isPending}
      disabled={!isServerReachable}
      onValueChange={(enabled) =>
        showResultToast(
          mutateAsync({ eventType, enabled }),
          `${label}: notifications ${enabled ? 'on' : 'off'}`,
        )
      }
    />
  );
}
