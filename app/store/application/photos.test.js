import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { buildApplication } from "../../../dev/testing/applicationFactories";
import { CONFIG } from "../../../dev/testing/factories";
import { createFakePhotos } from "../../../dev/testing/fakePhotos";
import { createSocketEventAction, syncRequested } from "../../api/actions";
import { sessionEnded } from "../core/sessionSlice";
import { selectPhotoError, selectPhotoStatus } from "./photoStatusSlice";
import { addPhoto } from "./photoThunks";
import { STALL_TIMEOUT_MS } from "./photoUploads";
import { listenerRegistrars, persistedSlices, transientSlices } from ".";

const UPLOADED = buildApplication({ version: 2, photos: [{ kind: "selfie", url: "/selfie?v=1" }] });
const applicationUpdated = createSocketEventAction("application:update");

let store, photos, requests;

function sendRequest(config) {
  return new Promise((resolve) => {
    requests.push({ ...config, resolve });
    config.signal.addEventListener("abort", () => resolve({ error: { code: "network" } }));
  });
}

async function answerRequest(index, result) {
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
  photos = createFakePhotos();
  requests = [];
  const extra = { services: { photos }, connection: { sendRequest }, flushStorage: jest.fn() };
  const listeners = createListenerMiddleware({ extra });
  listenerRegistrars.forEach((register) => register(listeners.startListening));
  store = configureStore({
    reducer: combineSlices(...persistedSlices, ...transientSlices, {
      config: () => ({ values: CONFIG }),
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: extra } }).prepend(listeners.middleware),
  });
  store.dispatch(applicationUpdated(buildApplication()));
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
  await answerRequest(0, { error: { code: "offline" } });

  store.dispatch(syncRequested());
  await answerRequest(1, { data: UPLOADED });

  expect(getSelfieStatus()).toBe("uploaded");
});

test("photos upload one at a time", async () => {
  await addSelfie();
  await store.dispatch(addPhoto("licence", "gallery"));
  expect(requests).toHaveLength(1);

  await answerRequest(0, { data: UPLOADED });

  expect(requests[1].url).toBe("/applications/application-1/photos/licence");
});

test("a retake during an upload is uploaded after it", async () => {
  await addSelfie();
  await addSelfie();

  await answerRequest(0, { data: UPLOADED });

  expect(photos.createFormPart).toHaveBeenLastCalledWith("photo-2.jpg");
});

test("a photo that the server refuses reverts to the earlier one, with the reason", async () => {
  store.dispatch(applicationUpdated(UPLOADED));
  await addSelfie();

  await answerRequest(0, { error: { status: 422, code: "photo_corrupt" } });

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
  ["sign-out", sessionEnded()],
  ["submission", applicationUpdated(buildApplication({ version: 2, state: "submitted" }))],
])("%s deletes every photo from the phone", (_name, action) => {
  store.dispatch(action);

  expect(photos.deleteAllPhotos).toHaveBeenCalled();
});
