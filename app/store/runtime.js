import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { FLUSH, PERSIST, persistStore, REHYDRATE } from "redux-persist";
import { foregroundChanged } from "../api/actions";
import { createConnection } from "../api/connection";
import { api } from "../api/generated/endpoints";
import { i18n } from "../locales/i18n";
import { sendCommand } from "./commands";
import { urlOpened } from "./core/invitationSlice";
import { applyLanguage } from "./core/languageThunks";
import { refreshLocationPermission } from "./core/locationSlice";
import { selectLanguage } from "./core/preferencesSlice";
import { restoreSession } from "./core/sessionThunks";
import { startListeners } from "./listeners";
import { ENDPOINT_OVERRIDES } from "./resources";
import { createRootReducer } from "./rootReducer";

// The app's store, from the moment that it has its stored state and its token until it stops.
let runningStore = null;

function createStore(extra, listenerMiddleware) {
  api.enhanceEndpoints({ endpoints: ENDPOINT_OVERRIDES });
  return configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          ignoreState: true,
          warnAfter: Infinity,
        },
      })
        .prepend(listenerMiddleware)
        .concat(api.middleware),
  });
}

/**
 * Creates the store and the server connection. Thunks, listeners and the API's base query receive
 * `{ services, connection, flushStorage, sendCommand }` as their `extra` argument.
 */
export function createRuntime(services) {
  const connection = createConnection(services, (action) => store.dispatch(action));
  const extra = {
    services,
    connection,
    flushStorage: () => persistor.flush(),
    sendCommand: (endpointName, request) => store.dispatch(sendCommand(endpointName, request)),
  };
  const listeners = createListenerMiddleware({ extra });
  const store = createStore(extra, listeners.middleware);
  let persistor;
  let stopConnection;
  let unsubscribeFromUrls;
  let isStopped = false;

  function loadStoredState() {
    return new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  }

  return {
    store,

    /** Resolves when stored state is loaded, without waiting for the network. */
    async start() {
      await loadStoredState();
      await store.dispatch(applyLanguage());
      // Android can destroy the activity during a launch, and keeps JavaScript running.
      if (isStopped) return;
      startListeners(listeners.startListening, store.dispatch);
      stopConnection = connection.start();
      unsubscribeFromUrls = services.links.subscribeToUrls((url) => store.dispatch(urlOpened(url)));
      await store.dispatch(refreshLocationPermission());
      await store.dispatch(restoreSession());
      if (!isStopped) runningStore = store;
    },

    /** Allows requests, without starting the listeners or the socket. */
    async startHeadless() {
      await loadStoredState();
      await i18n.changeLanguage(selectLanguage(store.getState()));
      store.dispatch(foregroundChanged(false));
      connection.setToken(await services.tokenStorage.loadToken());
    },

    stop() {
      if (runningStore === store) runningStore = null;
      isStopped = true;
      persistor.flush();
      persistor.pause();
      listeners.clearListeners();
      stopConnection?.();
      unsubscribeFromUrls?.();
      store.dispatch(api.util.resetApiState());
    },
  };
}

/** Dispatches `thunk` in the app's store or, until the app has started, in a temporary one. */
export async function dispatchInBackground(services, thunk) {
  if (runningStore) return runningStore.dispatch(thunk);
  const runtime = createRuntime(services);
  try {
    await runtime.startHeadless();
    return await runtime.store.dispatch(thunk);
  } finally {
    runtime.stop();
  }
}
