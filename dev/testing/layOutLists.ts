import { act, screen } from '@testing-library/react-native';

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 800 };
const ROW_LAYOUT = { x: 0, y: 0, width: 185, height: 180 };
/** The list, its rows with any list inside them, and that list's rows. */
const PASS_COUNT = 3;
const SETTLE_MS = 200;

/**
 * A Legend List mounts rows once it has a size, and accepts presses once the rows have one.
 * Requires fake timers.
 */
export async function layOutLists() {
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    const views = screen.root.findAll(
      ({ type, props }) => typeof type === 'string' && props.onLayout
    );
    await act(async () => {
      for (const { type, props } of views) {
        const layout = String(type) === 'RCTScrollView' ? LIST_LAYOUT : ROW_LAYOUT;
        props.onLayout({ nativeEvent: { layout } });
      }
    });
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
  }
}
