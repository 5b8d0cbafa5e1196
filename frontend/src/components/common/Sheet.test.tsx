import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import * as z from 'zod/mini';

import { enterText, pressButton } from '../../../test/userActions';
import { Button, TextEditSheet, UiProvider } from '.';

const nameSchema = z.string().check(z.trim(), z.minLength(1, 'Enter a name.'));

function RenameExample({ onSave }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Rename" onPress={() => setIsVisible(true)} />
      <TextEditSheet
        visible={isVisible}
        title="Rename device"
        label="Name"
        initialValue="Laundry room"
        schema={nameSchema}
        onSave={onSave}
        onDismiss={() => setIsVisible(false)}
      />
    </>
  );
}

beforeEach(() => jest.useFakeTimers());

async function openSheet(onSave = jest.fn()) {
  render(<RenameExample onSave={onSave} />, { wrapper: UiProvider });
  await pressButton('Rename');
}

it('hides the screen behind it from screen readers', async () => {
  await openSheet();
  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
});

it('closes on a press outside it', async () => {
  await openSheet();
  await pressButton('Dismiss');
  expect(screen.queryByText('Rename device')).toBeNull();
});

it('closes on Android back, and keeps the screen open', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const isHandled = await act(async () => addListener.mock.lastCall[1]());
  expect(isHandled).toBe(true);
  expect(screen.queryByText('Rename device')).toBeNull();
});

it("saves the schema's output", async () => {
  const onSave = jest.fn();
  await openSheet(onSave);
  await enterText('Name', '  Café 🚿 ');
  await pressButton('Save');
  expect(onSave.mock.calls).toEqual([['Café 🚿']]);
});

it('shows the error of invalid text instead of saving', async () => {
  const onSave = jest.fn();
  await openSheet(onSave);
  await enterText('Name', ' ');
  await pressButton('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

it('starts from the initial value each time it opens', async () => {
  await openSheet();
  await enterText('Name', 'Kitchen');
  await pressButton('Cancel');
  await pressButton('Rename');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Laundry room');
});

describe('with edited text', () => {
  beforeEach(async () => {
    await openSheet();
    await enterText('Name', 'Kitchen');
    await pressButton('Dismiss');
  });

  it('asks before a press outside it discards the text', () => {
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the text after Keep editing', async () => {
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen');
  });

  it('opens with the initial value after Discard', async () => {
    await pressButton('Discard');
    await pressButton('Rename');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Laundry room');
  });
});
