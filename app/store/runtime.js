import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { FLUSH, PERSIST, persistStore, REHYDRATE } from "redux-persist";
import { createConnection } from "../api/connection";
import { api } from "../api/generated/endpoints";
import { i18n } from "../locales/i18n";
import { refreshLocationPermission } from "./core/locationSlice";
import { selectLanguage } from "./core/preferencesSlice";
import { restoreSession } from "./core/sessionThunks";
import { FEATURES } from "./features";
import { createRootReducer } from "./rootReducer";

/**
 * Creates the store and the server connection. Thunks, listeners and the API's base query receive
 * `{ services, connection, flushStorage }` as their `extra` argument.
 */
export function createRuntime(services) {
  const connection = createConnection(services, (action) => store.dispatch(action));
  const extra = { services, connection, flushStorage: () => persistor.flush() };
  const listeners = createListenerMiddleware({ extra });
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], ignoreState: true },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  let persistor;
  let stopConnection;

  return {
    store,

    /** Resolves when stored state is loaded, without waiting for the network. */
    async start() {
      await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
      await i18n.changeLanguage(selectLanguage(store.getState()));
      for (const { listenerRegistrars = [] } of FEATURES) {
        listenerRegistrars.forEach((register) => register(listeners.startListening));
      }
      stopConnection = connection.start();
      await store.dispatch(refreshLocationPermission());
      await store.dispatch(restoreSession());
    },

    stop() {
      persistor.pause();
      listeners.clearListeners();
      stopConnection?.();
      store.dispatch(api.util.resetApiState());
    },
  };
}
