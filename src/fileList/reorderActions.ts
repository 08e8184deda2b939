import type { AppThunk } from '../store';
import { toastShown } from '../store/toastSlice';
import { getFailureMessage } from '../vault/failureMessages';
import { selectFile } from '../vault/selectors';
import { reorderTask } from '../vault/taskActions';
import type { Task } from '../vault/types';
import { buildListRows } from './listRows';
import { resolveStep, type DropRefusal, type DropResolution } from './resolveDrop';

const REFUSAL_MESSAGES: Record<DropRefusal, string> = {
  outsideParent: getFailureMessage('differentParent', ''),
  insideOwnBlock: 'Its subtasks move with it. Drag it past the next task.',
  alreadyFirst: 'It’s already at the top.',
  alreadyLast: 'It’s already at the bottom.',
};

/** Writes the new order, or says why there is none. */
export function applyDrop(task: Task, resolution: DropResolution): AppThunk {
  return dispatch => {
    if ('refusal' in resolution) {
      dispatch(toastShown({ message: REFUSAL_MESSAGES[resolution.refusal] }));
    } else {
      void dispatch(reorderTask(task, resolution.targetTask, resolution.position));
    }
  };
}

/** Reordering without a drag, for VoiceOver. */
export function moveTaskOneStep(task: Task, direction: 'up' | 'down'): AppThunk {
  return (dispatch, getState) => {
    const { showCompleted } = getState().settings;
    const file = selectFile(getState(), task.fileId);
    const { recentTicks } = getState().taskRows;
    const rows = file ? buildListRows(file, { showCompleted, recentTicks }) : [];
    const row = rows.find(({ key }) => key === task.id);
    if (row?.type === 'task') dispatch(applyDrop(row.task, resolveStep(rows, row, direction)));
  };
}
