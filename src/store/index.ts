import { configureStore, type Action, type ThunkAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Services } from '../services';
import { createWriteQueue, type WriteQueue } from '../vault/writeQueue';
import { createRootReducer } from './rootReducer';

export interface ThunkContext {
  services: Services;
  writeQueue: WriteQueue;
}

export function createAppStore(services: Services) {
  const extraArgument: ThunkContext = { services, writeQueue: createWriteQueue() };
  const store = configureStore({
    reducer: createRootReducer(services),
    middleware: getDefaultMiddleware =>
      // Both development checks would walk the whole vault on every action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return { store, persistor: persistStore(store) };
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, Action>;
