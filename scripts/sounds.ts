import { writeFileSync } from 'node:fs';

const RATE = 16_000;

type Note = [hertz: number, startSec: number, lengthSec: number];

const sounds: Record<string, Note[]> = {
  tick: [[784, 0, 0.09]],
  go: [[1175, 0, 0.25]],
  cheer: [
    [523, 0, 0.25],
    [659, 0.09, 0.25],
    [784, 0.18, 0.25],
    [1047, 0.27, 0.4],
  ],
};

/** A struck bar: a quick attack, so that it does not click, and then a decay to nothing. */
function level([hertz, startSec, lengthSec]: Note, atSec: number): number {
  const age = atSec - startSec;
  if (age < 0 || age > lengthSec) return 0;
  const loudness = 0.4 * Math.min(1, age / 0.004) * (1 - age / lengthSec) ** 3;
  return loudness * Math.sin(2 * Math.PI * hertz * age);
}

/** Mono, 16-bit PCM. */
function wav(notes: Note[]): Buffer {
  const count = Math.ceil(RATE * Math.max(...notes.map(([, start, length]) => start + length)));
  const samples = Int16Array.from({ length: count }, (_, index) =>
    notes.reduce((sum, note) => sum + 0x7fff * level(note, index / RATE), 0),
  );
  const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const halves = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
  // prettier-ignore
  return Buffer.concat([
    Buffer.from('RIFF'), words(36 + samples.byteLength), Buffer.from('WAVE'),
    Buffer.from('fmt '), words(16), halves(1, 1), words(RATE, RATE * 2), halves(2, 16),
    Buffer.from('data'), words(samples.byteLength), Buffer.from(samples.buffer),
  ]);
}

for (const [name, notes] of Object.entries(sounds)) {
  writeFileSync(`assets/sounds/${name}.wav`, wav(notes));
}
