import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { i18n } from '../i18n';
import { bankApi, refreshEverything } from '../services/bankApi';
import { remembering } from './secrets';
import { cacheSlice } from './slices/cache';
import { networkSlice } from './slices/network';
import { isSessionChange, sessionSlice } from './slices/session';
import { selectLanguage, settingsSlice } from './slices/settings';
import type { AppDispatch, Outside, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(outside: Outside): AppStore {
  const reactions = createListenerMiddleware<RootState>();
  reactions.startListening({
    matcher: isSessionChange,
    effect(_, { dispatch }) {
      dispatch(bankApi.util.resetApiState());
    },
  });
  reactions.startListening({
    predicate: (_, now, before) =>
      selectLanguage(now) !== selectLanguage(before),
    effect(_, { dispatch, getState }) {
      void i18n.changeLanguage(selectLanguage(getState()));
      dispatch(refreshEverything());
    },
  });

  const extraArgument = { ...outside, secrets: remembering(outside.secrets) };
  const store = configureStore({
    reducer: {
      session: sessionSlice.reducer,
      settings: settingsSlice.reducer,
      network: networkSlice.reducer,
      cache: cacheSlice.reducer,
      [bankApi.reducerPath]: bankApi.reducer,
    },
    middleware: defaults =>
      // Photos and files pass through actions, though never into the state.
      defaults({ thunk: { extraArgument }, serializableCheck: false })
        .prepend(reactions.middleware)
        .concat(bankApi.middleware),
    devTools: false,
  });
  void i18n.changeLanguage(selectLanguage(store.getState()));
  return store;
}
