import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, Text } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { KeyboardAvoider } from './KeyboardAvoider';

const INSETS = { top: 59, left: 0, right: 0, bottom: 34 };
const EVENT_PHASE = Platform.select({ ios: 'Will', android: 'Did' });

function BottomInset() {
  return <Text>{useSafeAreaInsets().bottom}</Text>;
}

async function moveKeyboard(direction) {
  await act(async () =>
    DeviceEventEmitter.emit(`keyboard${EVENT_PHASE}${direction}`, {
      endCoordinates: { screenY: 500, height: 344 },
    }),
  );
}

beforeEach(() =>
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <KeyboardAvoider>
        <BottomInset />
      </KeyboardAvoider>
    </SafeAreaInsetsContext>,
  ),
);

it('removes the bottom inset that the keyboard covers', async () => {
  await moveKeyboard('Show');
  expect(screen.getByText('0')).toBeOnTheScreen();
});

it('restores the bottom inset when the keyboard closes', async () => {
  await moveKeyboard('Show');
  await moveKeyboard('Hide');
  expect(screen.getByText('34')).toBeOnTheScreen();
});
