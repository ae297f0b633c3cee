import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import sound from '@/assets/chime.wav';

let player: AudioPlayer | undefined;

/** Loads the chime, and resolves to the function that plays it. It mixes with music, and obeys silent mode. */
export async function loadChime(): Promise<() => Promise<void>> {
  if (!player) await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  const loaded = (player ??= createAudioPlayer(sound));
  return async () => {
    // A player stays at the end of what it has played.
    await loaded.seekTo(0);
    loaded.play();
  };
}
