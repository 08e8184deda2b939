import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getTaskRow } from './fileList';

export const ROW_HEIGHT = 54;
const MOVE_STEP_COUNT = 4;
const FRAME_WAIT_MS = 50;
/** Covers the drop animation, and the fallback for a drop that has none. */
const DROP_WAIT_MS = 700;

/** Runs `action` and lets the list's worklets and animations respond to it. */
function actAndWait(action, durationMs = FRAME_WAIT_MS) {
  return act(() => {
    action();
    return new Promise(resolve => setTimeout(resolve, durationMs));
  });
}

/** The outermost element that holds this row and no other. */
function findCell(element) {
  const isShared = within(element.parent).getAllByRole('checkbox').length > 1;
  return isShared ? element : findCell(element.parent);
}

/** Jest lays nothing out, so each cell is given its frame. The list must have no headings. */
async function layOutCells() {
  for (const [index, circle] of screen.getAllByRole('checkbox').entries()) {
    const layout = { x: 0, y: index * ROW_HEIGHT, width: 358, height: ROW_HEIGHT };
    await fireEvent(findCell(circle), 'layout', { nativeEvent: { layout } });
  }
}

/** Long-presses a row. The returned function drags it down by `offsetY` points and releases it. */
export async function liftRow(text, pressedElement = getTaskRow(text)) {
  await layOutCells();
  const gesture = createGestureController(getByGestureTestId('row-drag'));
  await actAndWait(() => gesture.begin());
  await fireEvent(pressedElement, 'longPress');
  await actAndWait(() => gesture.activate());

  return async function dropRow(offsetY) {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      await actAndWait(() => gesture.update({ translationY: (offsetY * step) / MOVE_STEP_COUNT }));
    }
    await actAndWait(() => gesture.end(), DROP_WAIT_MS);
    await screen.findByTestId('toast', {}, { timeout: 10_000 });
  };
}
