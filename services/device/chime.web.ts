import sound from '@/assets/chime.wav';

let context: AudioContext | undefined;
let samples: AudioBuffer | undefined;

/**
 * Loads the chime, and resolves to the function that plays it. Call it just after a tap, because Safari starts
 * audio at no other time. An audio element would stop the user's music, and Web Audio mixes with it.
 */
export async function loadChime(): Promise<() => Promise<void>> {
  const audio = (context ??= new AudioContext());
  void audio.resume();
  const buffer = (samples ??= await audio.decodeAudioData(await (await fetch(`${sound}`)).arrayBuffer()));
  return async () => {
    // A context that the browser still holds back would play the chime late, at the next tap.
    if (audio.state !== 'running') return;
    const source = new AudioBufferSourceNode(audio, { buffer });
    source.connect(audio.destination);
    source.start();
  };
}
