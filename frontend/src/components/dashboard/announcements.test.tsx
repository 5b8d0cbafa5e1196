import { AccessibilityInfo } from 'react-native';

import { buildAlert } from '../../../test/fixtures';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { closeValveForLeak } from '../../../test/scenarios';

it.each(['Leak in Laundry room', 'Valve closed'])(
  'tells a screen reader "%s" after a shutoff',
  async (expected) => {
    const { backend } = await renderApp({ beforeLaunch: jest.clearAllMocks });
    closeValveForLeak(backend);
    backend.alerts = [buildAlert()];
    await advanceTime(5_000);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expected,
    );
  },
);
