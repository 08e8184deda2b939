import { createAction, type Action } from '@reduxjs/toolkit';
import { directoryChanged } from '../vault/vaultSlice';
import type { TaskOrder } from './taskOrder';

export const taskOrderUpdated = createAction<TaskOrder>('taskOrder/taskOrderUpdated');

/**
 * The state is null until the directory's first order is ready. A plain reducer, because
 * `createSlice` would visit and freeze every task.
 */
export function reduceTaskOrder(state: TaskOrder | null = null, action: Action): TaskOrder | null {
  if (taskOrderUpdated.match(action)) return action.payload;
  return directoryChanged.match(action) ? null : state;
}
