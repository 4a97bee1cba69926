import type { ServerResponse } from 'node:http';

const SAMPLES_PER_SECOND = 16_000;
const BAR_SECONDS = 4;
const NOTES_HZ = [523, 659, 784];
/** A player starts only when it holds enough sound. */
const OPENING_BARS = 3;

/** The header of an endless WAV file, in 16-bit mono. */
function header(): Buffer {
  const bytes = Buffer.from(
    'RIFF\xff\xff\xff\xffWAVEfmt \x10\0\0\0\x01\0\x01\0........\x02\0\x10\0data\xff\xff\xff\xff',
    'latin1',
  );
  bytes.writeUInt32LE(SAMPLES_PER_SECOND, 24);
  bytes.writeUInt32LE(2 * SAMPLES_PER_SECOND, 28);
  return bytes;
}

function bar(): Buffer {
  const samples = Int16Array.from({ length: BAR_SECONDS * SAMPLES_PER_SECOND }, (_, index) =>
    NOTES_HZ.reduce((sum, hz, note) => {
      const seconds = index / SAMPLES_PER_SECOND - 0.4 * note;
      return seconds < 0 ? sum : sum + 2500 * Math.exp(-3 * seconds) * Math.sin(2 * Math.PI * hz * seconds);
    }, 0),
  );
  return Buffer.from(samples.buffer);
}

/** The drill's broadcast: three soft notes, nothing like an alert tone. */
export function streamChimes(response: ServerResponse): void {
  const sound = bar();
  response.writeHead(200, { 'content-type': 'audio/wav', 'cache-control': 'no-store' });
  response.write(Buffer.concat([header(), ...Array<Buffer>(OPENING_BARS).fill(sound)]));
  const timer = setInterval(() => response.writableNeedDrain || response.write(sound), BAR_SECONDS * 1000);
  response.on('close', () => clearInterval(timer));
}
