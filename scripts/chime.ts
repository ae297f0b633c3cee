// Synthesises assets/chime.wav: two rising bell notes, high enough to carry over music on a phone's speaker.
import { writeFileSync } from 'node:fs';

const RATE_HZ = 22_050;
const LENGTH_SEC = 0.8;
const NOTES = [
  { pitchHz: 880, startSec: 0 },
  { pitchHz: 1318.5, startSec: 0.16 },
];

/** A quick rise, which avoids a click, and then a fade. The octave above adds brightness. */
function bell(pitchHz: number, sec: number): number {
  if (sec < 0) return 0;
  const phase = 2 * Math.PI * pitchHz * sec;
  return Math.min(1, sec / 0.005) * Math.exp(-8 * sec) * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

const samples = Int16Array.from({ length: RATE_HZ * LENGTH_SEC }, (_, index) =>
  NOTES.reduce((sum, { pitchHz, startSec }) => sum + 19_000 * bell(pitchHz, index / RATE_HZ - startSec), 0),
);

const header = Buffer.alloc(44);
header.write('RIFF', 0);
header.writeUInt32LE(36 + samples.byteLength, 4);
header.write('WAVEfmt ', 8);
header.writeUInt32LE(16, 16); // The length of the format block.
header.writeUInt16LE(1, 20); // Uncompressed samples.
header.writeUInt16LE(1, 22); // One channel.
header.writeUInt32LE(RATE_HZ, 24);
header.writeUInt32LE(RATE_HZ * 2, 28); // Bytes in a second.
header.writeUInt16LE(2, 32); // Bytes in a sample.
header.writeUInt16LE(16, 34); // Bits in a sample.
header.write('data', 36);
header.writeUInt32LE(samples.byteLength, 40);
writeFileSync('assets/chime.wav', Buffer.concat([header, Buffer.from(samples.buffer)]));
