import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { BarChart } from './BarChart';

const PLOT_WIDTH = 400;

function renderChart(selectedIndex = 1) {
  const onSelect = jest.fn();
  render(
    <BarChart
      values={[10, 0, null, 40]}
      labels={[]}
      height={100}
      summary="Usage"
      describeBar={(index) => `Bar ${index}`}
      selectedIndex={selectedIndex}
      onSelect={onSelect}
    />,
  );
  fireEvent(screen.getByTestId('plot'), 'layout', {
    nativeEvent: { layout: { width: PLOT_WIDTH } },
  });
  return onSelect;
}

async function fireGesture(name, events) {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  act(() => fireGestureHandler(getByGestureTestId(`${name}-4-bars`), events));
}

function fireAccessibilityAction(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('draws a bar for zero and leaves a gap for missing data', () => {
  renderChart();
  const actual = screen.getAllByTestId('bar').map(({ props }) => props.height);
  expect(actual).toEqual([22, 2, 88]);
});

it('selects the tapped bar', async () => {
  const onSelect = renderChart();
  await fireGesture('tap', [{ x: 250 }]);
  expect(onSelect.mock.calls).toEqual([[2]]);
});

it('selects only the bar on which a drag ends', async () => {
  const onSelect = renderChart();
  await fireGesture('drag', [{ x: 10 }, { x: 150 }, { x: 250 }, { x: 350 }]);
  expect(onSelect.mock.calls).toEqual([[3]]);
});

it('selects the first bar when a drag ends left of the plot', async () => {
  const onSelect = renderChart();
  await fireGesture('drag', [{ x: 150 }, { x: 50 }, { x: -80 }]);
  expect(onSelect.mock.calls).toEqual([[0]]);
});

it('selects nothing when the system cancels a drag', async () => {
  const onSelect = renderChart();
  await fireGesture('drag', [
    { state: State.BEGAN, x: 10 },
    { state: State.ACTIVE, x: 150 },
    { state: State.CANCELLED, x: 150 },
  ]);
  expect(onSelect).not.toHaveBeenCalled();
});

it('speaks its summary and the selected bar', () => {
  renderChart();
  expect(
    screen.getByRole('adjustable', { name: 'Usage' }),
  ).toHaveAccessibilityValue({ text: 'Bar 1' });
});

it.each([
  ['increment', 2],
  ['decrement', 0],
])('moves the selection on the %s action', (actionName, expectedIndex) => {
  const onSelect = renderChart();
  fireAccessibilityAction(actionName);
  expect(onSelect).toHaveBeenCalledWith(expectedIndex);
});

it('does not move the selection past the last bar', () => {
  const onSelect = renderChart(3);
  fireAccessibilityAction('increment');
  expect(onSelect).not.toHaveBeenCalled();
});
