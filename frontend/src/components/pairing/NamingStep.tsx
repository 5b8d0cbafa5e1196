import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import type { Device } from '../../api/types';
import { useIsHubReachable } from '../../hooks/useConnection';
import { useDeviceRename } from '../../hooks/useDeviceRename';
import { spacing, useIsHeightCompact } from '../../theme';
import { DEVICE_TYPES } from '../../utils/deviceText';
import { nameRule } from '../../utils/fieldRules';
import { PAIRING_TEXT } from '../../utils/pairingText';
import { showToast } from '../../utils/toast';
import {
  Button,
  Card,
  DetailHeader,
  DiscardGuard,
  FilterChip,
  FormTextField,
  RowContent,
  Screen,
  useAnnouncement,
} from '../common';
import { HubOfflineBanner } from '../connection/HubOfflineBanner';

const formSchema = z.object({ name: nameRule });

/** `device` is paired already; leaving this step keeps the name that the hub gave it. */
export function NamingStep({ device }: { device: Device }) {
  const navigation = useNavigation();
  const isHubReachable = useIsHubReachable();
  const { renameDevice, isPending } = useDeviceRename(device);
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { name: device.name },
    resolver: zodResolver(formSchema),
  });
  const typedName = useWatch({ control, name: 'name' });
  const [isSaved, setIsSaved] = useState(false);
  const isCompact = useIsHeightCompact();
  const header = {
    icon: 'check-bold',
    tone: 'success',
    title: `${DEVICE_TYPES[device.type].label} found`,
    subtitle: "Give it a name you'll know in an alert.",
  } as const;
  useAnnouncement(header.title);

  // The screen closes after the render that lifts the discard guard.
  useEffect(() => {
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }, [isSaved, navigation]);

  const submitForm = handleSubmit(async ({ name }) => {
    if (isPending || !(await renameDevice(name))) return;
    showToast('success', `${name} added`);
    setIsSaved(true);
  });

  return (
    <Screen
      width="form"
      footer={
        <Button
          label="Save"
          loading={isPending}
          disabled={!isHubReachable}
          onPress={submitForm}
        />
      }
    >
      <DiscardGuard
        isDirty={!isSaved && !isPending && typedName !== device.name}
      />
      <HubOfflineBanner />
      {isCompact ? (
        <Card>
          <RowContent {...header} />
        </Card>
      ) : (
        <DetailHeader {...header} />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="sentences"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <View role="radiogroup" aria-label="Suggestions" style={styles.chips}>
        {PAIRING_TEXT[device.type].nameSuggestions.map((name) => (
          <FilterChip
            key={name}
            label={name}
            selected={name === typedName}
            onPress={() => setValue('name', name, { shouldValidate: true })}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
