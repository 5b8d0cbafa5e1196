import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useLayout } from './useLayout';

function getLayout(metrics) {
  const window = {
    width: 390,
    height: 844,
    scale: 2,
    fontScale: 1,
    ...metrics,
  };
  Dimensions.set({ window, screen: window });
  return renderHook(useLayout).result.current;
}

it.each([
  ['a phone', 390, 844, false],
  ['a phone in landscape', 932, 430, false],
  ['a small tablet in landscape', 960, 552, true],
  ['a tablet', 820, 1180, true],
])('on %s (%d by %d), isTablet is %s', (_name, width, height, expected) => {
  expect(getLayout({ width, height }).isTablet).toBe(expected);
});

it('limits the text scale to 200%', () => {
  expect(getLayout({ fontScale: 3.571 }).textScale).toBe(2);
});
