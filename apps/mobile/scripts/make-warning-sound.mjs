// Writes assets/warning.wav: three rising triplets. It must not resemble the government's attention signal,
// which only real emergency broadcasts may use.
import { writeFileSync } from 'node:fs';

const [RATE, NOTE_SECONDS] = [16_000, 0.2];
const NOTES_HZ = Array(3).fill([659, 831, 1109, 0]).flat();
const perNote = RATE * NOTE_SECONDS;

const samples = Int16Array.from({ length: NOTES_HZ.length * perNote }, (_, at) => {
  const phase = (2 * Math.PI * NOTES_HZ[Math.floor(at / perNote)] * at) / RATE;
  const fade = Math.min(1, (at % perNote) / 100, (perNote - (at % perNote)) / 400);
  return 30_000 * fade * (Math.sin(phase) + Math.sin(3 * phase) / 3);
});

const header = Buffer.alloc(44);
header.write('RIFF    WAVEfmt ');
header.writeUInt32LE(36 + samples.byteLength, 4);
// The length of this part; PCM and one channel; samples and bytes a second; two bytes and sixteen bits a sample.
[16, 0x0001_0001, RATE, 2 * RATE, 0x0010_0002].forEach((field, index) =>
  header.writeUInt32LE(field, 16 + 4 * index),
);
header.write('data', 36);
header.writeUInt32LE(samples.byteLength, 40);
writeFileSync(
  new URL('../assets/warning.wav', import.meta.url),
  Buffer.concat([header, Buffer.from(samples.buffer)]),
);
