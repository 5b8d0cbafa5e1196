import { useState } from 'react';

import type { IrrigationWindow } from '../api/types';
import {
  EmptyState,
  FloatingAddButton,
  Screen,
  Sheet,
} from '../components/common';
import { Footnote } from '../components/settings/Footnote';
import { HubSettingsView } from '../components/settings/HubSettingsView';
import { WindowForm } from '../components/settings/irrigation/WindowForm';
import { WindowList } from '../components/settings/irrigation/WindowList';
import { useIsHubReachable } from '../hooks/useConnection';
import { useHubPolling } from '../hooks/useHubPolling';
import { useHubSettings } from '../hooks/useHubSettings';
import { LIMITS } from '../utils/limits';

export function IrrigationScheduleScreen() {
  const refreshHub = useHubPolling();
  const isHubReachable = useIsHubReachable();
  const schedule = useHubSettings()?.irrigationSchedule ?? [];
  const [form, setForm] = useState<{ editedWindow?: IrrigationWindow }>();
  const isFull = schedule.length >= LIMITS.maxIrrigationWindowCount;

  const closeForm = () => setForm(undefined);
  const editWindow = (editedWindow: IrrigationWindow) =>
    setForm({ editedWindow });
  const addAction = {
    label: 'Add a watering time',
    disabled: !isHubReachable || isFull,
    onPress: () => setForm({}),
  };
  return (
    <Screen
      onRefresh={refreshHub}
      floatingButton={
        schedule.length > 0 && <FloatingAddButton {...addAction} />
      }
    >
      <HubSettingsView skeletonHeights={[136]}>
        {() =>
          schedule.length > 0 ? (
            <WindowList
              schedule={schedule}
              onEdit={isHubReachable ? editWindow : undefined}
            />
          ) : (
            <EmptyState
              icon="sprinkler-variant"
              title="No watering times"
              message="Add the times that your sprinklers run, and Mainstay won't mistake them for a leak."
              action={addAction}
            />
          )
        }
      </HubSettingsView>
      {isFull && (
        <Footnote>
          {`A schedule holds up to ${LIMITS.maxIrrigationWindowCount} watering times. Remove one to add another.`}
        </Footnote>
      )}
      <Sheet
        visible={!!form}
        title={form?.editedWindow ? 'Edit watering time' : 'New watering time'}
        onDismiss={closeForm}
      >
        <WindowForm
          schedule={schedule}
          editedWindow={form?.editedWindow}
          onClose={closeForm}
        />
      </Sheet>
    </Screen>
  );
}
