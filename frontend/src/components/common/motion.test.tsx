import { render, renderHook, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { advanceTime } from '../../../test/environment';
import { Pulse, Sheet, UiProvider, useAnimatedNumber } from '.';

jest.mock('../../theme/useReducedMotion', () => ({
  useReducedMotion: () => false,
}));

beforeEach(() => jest.useFakeTimers());

describe('useAnimatedNumber', () => {
  async function animateToHundred(elapsedMs) {
    const hook = renderHook((target) => useAnimatedNumber(target, 700), {
      initialProps: 0,
    });
    hook.rerender(100);
    await advanceTime(elapsedMs);
    return hook.result.current;
  }

  it('passes through the values before its target', async () => {
    const actual = await animateToHundred(250);
    expect(actual).toBeGreaterThan(0);
    expect(actual).toBeLessThan(100);
  });

  it('ends exactly at its target', async () => {
    expect(await animateToHundred(1_000)).toBe(100);
  });
});

describe('Sheet', () => {
  const buildSheet = (visible, title = 'Shut off the water?') => (
    <Sheet visible={visible} title={title} onDismiss={jest.fn()} />
  );
  const queryTitle = () =>
    screen.queryByText('Shut off the water?', { includeHiddenElements: true });

  beforeEach(async () => {
    render(buildSheet(true), { wrapper: UiProvider });
    await advanceTime(500);
    screen.rerender(buildSheet(false, 'Next title'));
  });

  it('keeps its content during the exit animation', () => {
    expect(queryTitle()).not.toBeNull();
  });

  it('unmounts after the exit animation', async () => {
    await advanceTime(500);
    expect(queryTitle()).toBeNull();
  });

  it('stays open when it is reopened during the exit animation', async () => {
    screen.rerender(buildSheet(true));
    await advanceTime(500);
    expect(screen.getByText('Shut off the water?')).toBeOnTheScreen();
  });
});

describe('Pulse', () => {
  async function countFades(durationMs) {
    const fade = Animated.timing.mock.results[0].value;
    const startFade = jest.spyOn(fade, 'start').mockClear();
    await advanceTime(durationMs);
    return startFade.mock.calls.length;
  }

  beforeEach(() => {
    jest.spyOn(Animated, 'timing').mockClear();
    render(<Pulse />);
  });

  it('repeats while it is mounted', async () => {
    expect(await countFades(4_000)).toBeGreaterThan(1);
  });

  it('stops when it unmounts', async () => {
    screen.unmount();
    expect(await countFades(4_000)).toBe(0);
  });
});
