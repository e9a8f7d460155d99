import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { buildApplication } from "../../../dev/testing/applicationFactories";
import { CONFIG } from "../../../dev/testing/factories";
import { createFakeServices } from "../../../dev/testing/fakeServices";
import { syncRequested } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { configReceived } from "../core/configSlice";
import { endSession } from "../core/sessionThunks";
import { startListeners } from "../listeners";
import { createRootReducer } from "../rootReducer";
import { receiveApplication } from "./applicationApi";
import { selectPhotoError, selectPhotoStatus } from "./photoStatusSlice";
import { addPhoto } from "./photoThunks";
import { STALL_TIMEOUT_MS } from "./photoUploads";

const UPLOADED = buildApplication({ version: 2, photos: [{ kind: "selfie", url: "/selfie?v=1" }] });

let store, photos, requests;

function sendRequest(config) {
  return new Promise((resolve) => {
    requests.push({ ...config, resolve });
    config.signal.addEventListener("abort", () => resolve({ error: { code: "network" } }));
  });
}

async function resolveRequest(index, result) {
  requests[index].resolve(result);
  await jest.advanceTimersByTimeAsync(0);
}

function addSelfie() {
  return store.dispatch(addPhoto("selfie", "front"));
}

function getSelfieStatus() {
  return selectPhotoStatus(store.getState(), "selfie");
}

beforeEach(() => {
  jest.useFakeTimers();
  const services = createFakeServices();
  photos = services.photos;
  requests = [];
  const extra = {
    services,
    connection: { sendRequest, setToken: jest.fn() },
    flushStorage: jest.fn(),
  };
  const listeners = createListenerMiddleware({ extra });
  store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  startListeners(listeners.startListening, store.dispatch);
  store.dispatch(configReceived(CONFIG));
  store.dispatch(receiveApplication(buildApplication()));
});

afterEach(() => jest.useRealTimers());

test("a slow upload that keeps progressing has no time limit", async () => {
  await addSelfie();

  for (const progress of [0.2, 0.4, 0.6, 0.8]) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    requests[0].onUploadProgress({ progress });
  }

  expect(requests[0].timeout).toBe(0);
  expect(getSelfieStatus()).toBe("uploading");
});

test("a stalled upload fails", async () => {
  await addSelfie();

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(getSelfieStatus()).toBe("failed");
});

test("a failed upload is sent again on reconnection", async () => {
  await addSelfie();
  await resolveRequest(0, { error: { code: "offline" } });

  store.dispatch(syncRequested());
  await resolveRequest(1, { data: UPLOADED });

  expect(getSelfieStatus()).toBe("uploaded");
});

test("photos upload one at a time", async () => {
  await addSelfie();
  await store.dispatch(addPhoto("licence", "gallery"));
  expect(requests).toHaveLength(1);

  await resolveRequest(0, { data: UPLOADED });

  expect(requests[1].url).toBe("/applications/application-1/photos/licence");
});

test("a retake during an upload is uploaded after it", async () => {
  await addSelfie();
  await addSelfie();

  await resolveRequest(0, { data: UPLOADED });

  expect(photos.createFormPart).toHaveBeenLastCalledWith("photo-2.jpg");
});

test("a photo that the server rejects reverts to the earlier one, with the reason", async () => {
  store.dispatch(receiveApplication(UPLOADED));
  await addSelfie();

  await resolveRequest(0, { error: { status: 422, code: "photo_corrupt" } });

  expect(getSelfieStatus()).toBe("uploaded");
  expect(selectPhotoError(store.getState(), "selfie").code).toBe("photo_corrupt");
});

test("a cancelled picker leaves the slot empty", async () => {
  photos.pickPhoto.mockResolvedValue(null);

  await addSelfie();

  expect(getSelfieStatus()).toBe("empty");
});

test("a retake deletes the earlier file", async () => {
  await addSelfie();

  await addSelfie();

  expect(photos.deletePhoto.mock.calls).toEqual([["photo-1.jpg"]]);
});

test.each([
  ["sign-out", endSession()],
  ["submission", receiveApplication(buildApplication({ version: 2, state: "submitted" }))],
])("%s deletes every photo from the phone", async (_name, action) => {
  await store.dispatch(action);

  expect(photos.deleteAllPhotos).toHaveBeenCalled();
});
