import { useCallback, useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import { reorderItems, type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { DRAG_ACTIVATION_MS } from '../taskRows/longPress';
import type { ListRow } from './listRows';
import { applyDrop } from './reorderActions';
import { resolveDrop } from './resolveDrop';

/** Longer than the list's drop animation, at whose end it calls `onReorder`. */
const REORDER_TIMEOUT_MS = 500;
const RETURN_DELAY_MS = 80;
const RETURN_DURATION_MS = 450;
const RETURN_TRANSITION = LinearTransition.springify(RETURN_DURATION_MS).dampingRatio(0.75);
const LIFTED_CELL = { opacity: 1 };

/** The list calls the builder API's methods, although its prop is typed as the hook API's gesture. */
function createDragGesture() {
  // eslint-disable-next-line @typescript-eslint/no-deprecated
  const gesture = Gesture.Pan().activateAfterLongPress(DRAG_ACTIVATION_MS);
  return gesture.withTestId('row-drag') as unknown as PanGesture;
}

/** The list's reorder props. `data` is frozen while `isDragging`, so the drag's indexes stay valid. */
export function useRowDrag(rows: ListRow[]) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [panGesture] = useState(createDragGesture);
  const [frozenRows, setFrozenRows] = useState<ListRow[] | null>(null);
  const [isReturning, setIsReturning] = useState(false);
  const [cellGeneration, setCellGeneration] = useState(0);
  const latestRowsRef = useRef(rows);
  const dragRef = useRef<{ rows: ListRow[] }>(null);
  useEffect(() => {
    latestRowsRef.current = rows;
  }, [rows]);

  const beginDrag = useCallback(() => {
    dragRef.current = { rows: latestRowsRef.current };
    setFrozenRows(latestRowsRef.current);
    haptics.playHaptic('dragStarted');
  }, [haptics]);

  /** Shows the rows as they were dropped, then lets them spring to their real order. */
  function returnRows(droppedRows: ListRow[]) {
    setFrozenRows(droppedRows);
    setIsReturning(true);
    setTimeout(() => setFrozenRows(dragRef.current?.rows ?? null), RETURN_DELAY_MS);
    setTimeout(() => setIsReturning(false), RETURN_DELAY_MS + RETURN_DURATION_MS);
  }

  function finishDrag({ from, to }: ReorderableListReorderEvent) {
    const draggedRows = dragRef.current?.rows ?? [];
    const row = draggedRows[from];
    dragRef.current = null;
    setFrozenRows(null);
    if (from === to || row?.type !== 'task') return;
    const resolution = resolveDrop(draggedRows, row, to);
    dispatch(applyDrop(row.task, resolution));
    if ('refusal' in resolution) returnRows(reorderItems(draggedRows, from, to));
  }

  function releaseDrag(event: ReorderableListReorderEvent) {
    if (event.from === event.to) {
      finishDrag(event);
      return;
    }
    // The list neither calls `onReorder` nor resets its cells when a row is released at exactly
    // its resting offset.
    const drag = dragRef.current;
    setTimeout(() => {
      if (dragRef.current !== drag) return;
      setCellGeneration(generation => generation + 1);
      finishDrag(event);
    }, REORDER_TIMEOUT_MS);
  }

  // Every row renders again when this callback's identity changes.
  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(beginDrag);
  }, [beginDrag]);

  return {
    isDragging: frozenRows !== null,
    data: frozenRows ?? rows,
    extraData: frozenRows,
    keyExtractor: (row: ListRow) => `${cellGeneration}:${row.key}`,
    panGesture,
    cellAnimations: LIFTED_CELL,
    shouldUpdateActiveItem: true,
    itemLayoutAnimation: isReturning ? RETURN_TRANSITION : undefined,
    onDragStart,
    onDragEnd: (event: ReorderableListReorderEvent) => {
      'worklet';
      scheduleOnRN(releaseDrag, event);
    },
    onReorder: finishDrag,
  };
}
