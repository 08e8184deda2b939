import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Task } from '../vault/types';

/** A completion whose row is still on screen, even where completed tasks are hidden. */
export interface RecentTick {
  tickId: string;
  /** The task as it was before the tick. */
  task: Task;
  /**
   * A repeating task's tick adds a second task, which has no row until the tick ends. That is the
   * completed line if the next occurrence has the same text, and so took over the id.
   */
  addedTaskId: string | null;
  isExiting: boolean;
}

/** Keyed by task id. */
export type RecentTicks = Record<string, RecentTick>;

interface TaskRowsState {
  recentTicks: RecentTicks;
  /** The one row that may show its swipe actions. */
  swipedTaskId: string | null;
  /** The task that was toggled, opened, swiped or lifted last, whose row a toast must not cover. */
  lastUsedTaskId: string | null;
}

const initialState: TaskRowsState = { recentTicks: {}, swipedTaskId: null, lastUsedTaskId: null };

export const taskRowsSlice = createSlice({
  name: 'taskRows',
  initialState,
  reducers: {
    tickUpdated(state, { payload: tick }: PayloadAction<RecentTick>) {
      state.recentTicks[tick.task.id] = tick;
    },
    tickEnded(state, { payload: taskId }: PayloadAction<string>) {
      Reflect.deleteProperty(state.recentTicks, taskId);
    },
    rowUsed(state, { payload: taskId }: PayloadAction<string>) {
      state.swipedTaskId = null;
      state.lastUsedTaskId = taskId;
    },
    rowSwiped(state, { payload: taskId }: PayloadAction<string>) {
      state.swipedTaskId = taskId;
      state.lastUsedTaskId = taskId;
    },
    rowClosed(state, { payload: taskId }: PayloadAction<string>) {
      if (state.swipedTaskId === taskId) state.swipedTaskId = null;
    },
    swipeDismissed(state) {
      state.swipedTaskId = null;
    },
  },
});

export const { rowClosed, rowSwiped, rowUsed, swipeDismissed, tickEnded, tickUpdated } =
  taskRowsSlice.actions;

export function selectRecentTicks({ taskRows }: { taskRows: TaskRowsState }): RecentTicks {
  return taskRows.recentTicks;
}

/** What a task's row shows: a repeating task stays completed until its tick has ended. */
export function getShownTask(task: Task, tick: RecentTick | undefined): Task {
  return tick?.addedTaskId ? { ...tick.task, done: true } : task;
}
