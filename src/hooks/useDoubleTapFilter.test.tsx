import { expect, it } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';

import { useDoubleTapFilter } from './useDoubleTapFilter';

let firstTapTimeMs = 0;

it.each([
  { isSameControl: false, delayMs: 200, offset: 10, isAccepted: false },
  { isSameControl: false, delayMs: 450, offset: 10, isAccepted: true },
  { isSameControl: false, delayMs: 200, offset: 40, isAccepted: true },
  { isSameControl: true, delayMs: 200, offset: 10, isAccepted: true },
])(
  'returns $isAccepted for a tap $delayMs ms and $offset pt after another (isSameControl: $isSameControl)',
  ({ isSameControl, delayMs, offset, isAccepted }) => {
    const { result } = renderHook(() => [useDoubleTapFilter(), useDoubleTapFilter()]);
    const [firstFilter, secondFilter] = result.current;
    firstTapTimeMs += 10_000;
    firstFilter({ nativeEvent: { pageX: 0, pageY: 0, timestamp: firstTapTimeMs } });

    const event = { nativeEvent: { pageX: offset, pageY: 0, timestamp: firstTapTimeMs + delayMs } };

    expect((isSameControl ? firstFilter : secondFilter)(event)).toBe(isAccepted);
  },
);

it('accepts a screen reader’s press, which has no position', () => {
  const { result } = renderHook(useDoubleTapFilter);

  expect(result.current({ nativeEvent: {} })).toBe(true);
});
