// Writes the app's sounds. Run `node frontend/assets/sounds/render.mjs` after changing a tune.
import { writeFile } from 'node:fs/promises';
import { URL } from 'node:url';
import wavefile from 'wavefile';

const SAMPLES_PER_SECOND = 16_000;
const NOTE_SECONDS = 0.45;
const PEAK = 0.9 * 2 ** 15;

/** Each note is `[start in seconds, pitch in hertz]`. High notes carry over road noise. */
const TUNES = {
  offer: [0, 0.6].flatMap((start) => [
    [start, 988],
    [start + 0.12, 1319],
    [start + 0.24, 1568],
  ]),
  good: [
    [0, 784],
    [0.15, 1175],
  ],
  warning: [
    [0, 880],
    [0.2, 698],
    [0.4, 587],
  ],
  message: [
    [0, 1319],
    [0.1, 1319],
  ],
};

/** A small bell, `seconds` after it was struck. */
function bell(hertz, seconds) {
  if (seconds < 0 || seconds > NOTE_SECONDS) return 0;
  const loudness = Math.min(1, seconds / 0.005) * (1 - seconds / NOTE_SECONDS) ** 3;
  const phase = 2 * Math.PI * hertz * seconds;
  return loudness * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

for (const [name, notes] of Object.entries(TUNES)) {
  const length = Math.ceil((notes.at(-1)[0] + NOTE_SECONDS) * SAMPLES_PER_SECOND);
  const wave = Array.from({ length }, (_, index) =>
    notes.reduce((sum, [start, hertz]) => sum + bell(hertz, index / SAMPLES_PER_SECOND - start), 0),
  );
  const loudest = Math.max(...wave.map(Math.abs));
  const samples = wave.map((level) => Math.round((level / loudest) * PEAK));
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLES_PER_SECOND, '16', samples);
  await writeFile(new URL(`${name}.wav`, import.meta.url), file.toBuffer());
}
