import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const SOUND_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'sounds');
const SAMPLE_RATE_HZ = 16_000;
const MAX_SAMPLE_VALUE = 32_767;
/** A fade at each end of a tone prevents a click. */
const FADE_SAMPLE_COUNT = 80;

/** Frequency 0 is silence. */
type Tone = [frequencyHz: number, durationSeconds: number];

function repeatTones(count: number, ...tones: Tone[]): Tone[] {
  return Array.from({ length: count }, () => tones).flat();
}

// File names use underscores, because Android resource names cannot contain a hyphen.
const SOUNDS: { fileName: string; volume: number; tones: Tone[] }[] = [
  // A notification plays its sound once, and iOS ignores a sound of 30 s or more.
  { fileName: 'alarm.wav', volume: 1, tones: repeatTones(48, [1900, 0.3], [1400, 0.3]) },
  {
    fileName: 'ringtone.wav',
    volume: 0.7,
    tones: [...repeatTones(2, ...repeatTones(4, [880, 0.05], [1100, 0.05]), [0, 0.2]), [0, 1.8]],
  },
  {
    fileName: 'new_incident.wav',
    volume: 0.7,
    tones: repeatTones(2, [784, 0.14], [988, 0.14], [1319, 0.3], [0, 0.15]),
  },
];

function renderTone([frequencyHz, durationSeconds]: Tone, volume: number): number[] {
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_, index) => {
    const fade = Math.min(1, Math.min(index, sampleCount - index) / FADE_SAMPLE_COUNT);
    const wave = Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
    return Math.round(wave * fade * volume * MAX_SAMPLE_VALUE);
  });
}

for (const { fileName, volume, tones } of SOUNDS) {
  const samples = tones.flatMap((tone) => renderTone(tone, volume));
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(path.join(SOUND_DIRECTORY, fileName), waveFile.toBuffer());
}
