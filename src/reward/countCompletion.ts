import type { AppThunk } from '../store';
import { getCurrentDate } from '../utils/dates';
import { completionChanged, selectCompletedCount } from './rewardSlice';

/** Adds a completion to today's count or takes it back. Returns whether the count changed. */
export function countCompletion(text: string, done: boolean): AppThunk<boolean> {
  return (dispatch, getState) => {
    const date = getCurrentDate();
    const previousCount = selectCompletedCount(getState(), date);
    dispatch(completionChanged({ text, done, date }));
    return selectCompletedCount(getState(), date) !== previousCount;
  };
}
