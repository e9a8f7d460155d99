import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

const HORN_SOURCE = require("../../assets/horn.wav");

/** Repeats the horn, also in silent mode. Resolves to the function that stops it. */
export async function startHorn() {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
  const player = createAudioPlayer(HORN_SOURCE);
  player.loop = true;
  try {
    player.play();
  } catch {
    // On iOS, `play()` throws during a phone call. The player must still be released.
  }
  return () => {
    player.pause();
    player.remove();
    player.release();
  };
}
