import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hashText } from '../utils/hashText';

export interface RewardState {
  /** The date of the completions in `completedTextHashes`. */
  date: string | null;
  /** One entry for each completion. The text, unlike the id, still matches after a move. */
  completedTextHashes: number[];
  /** Increases whenever a tick finishes a list. */
  finishedListCount: number;
}

const initialState: RewardState = { date: null, completedTextHashes: [], finishedListCount: 0 };

export const rewardSlice = createSlice({
  name: 'reward',
  initialState,
  reducers: {
    completionChanged(
      state,
      { payload }: PayloadAction<{ text: string; done: boolean; date: string }>,
    ) {
      if (state.date !== payload.date) {
        state.date = payload.date;
        state.completedTextHashes = [];
      }
      const hash = hashText(payload.text);
      const index = state.completedTextHashes.indexOf(hash);
      if (payload.done) state.completedTextHashes.push(hash);
      else if (index !== -1) state.completedTextHashes.splice(index, 1);
    },
    completedTaskRenamed(state, { payload }: PayloadAction<{ oldText: string; newText: string }>) {
      const index = state.completedTextHashes.indexOf(hashText(payload.oldText));
      if (index !== -1) state.completedTextHashes[index] = hashText(payload.newText);
    },
    listFinished(state) {
      state.finishedListCount += 1;
    },
  },
});

export const { completedTaskRenamed, completionChanged, listFinished } = rewardSlice.actions;

export function selectCompletedCount({ reward }: { reward: RewardState }, date: string): number {
  return reward.date === date ? reward.completedTextHashes.length : 0;
}
