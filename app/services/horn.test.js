import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { startHorn } from "./horn";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(), createAudioPlayer: jest.fn() }));

let player;

beforeEach(() => {
  player = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
});

test("the horn plays in a loop", async () => {
  await startHorn();

  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test("the horn sounds in silent mode", async () => {
  await startHorn();

  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
});

test("stopping the horn releases its player", async () => {
  const stopHorn = await startHorn();

  stopHorn();

  expect(player.release).toHaveBeenCalled();
});

test("a player that cannot start during a phone call is still released", async () => {
  player.play.mockImplementation(() => {
    throw new Error("Session activation failed");
  });
  const stopHorn = await startHorn();

  stopHorn();

  expect(player.release).toHaveBeenCalled();
});
