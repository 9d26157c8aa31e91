const BYTES_A_SAMPLE = 2;
const PCM = 1;
const MONO = 1;

function littleEndian(value: number, bytes: number): Buffer {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntLE(value, 0, bytes);
  return buffer;
}

function chunk(name: string, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), littleEndian(body.length, 4), body]);
}

/** Mono 16-bit WAV, which both systems take as an alert's sound. */
export function wavFile(samples: number[], sampleRate: number): Buffer {
  const format = [
    littleEndian(PCM, 2),
    littleEndian(MONO, 2),
    littleEndian(sampleRate, 4),
    littleEndian(sampleRate * BYTES_A_SAMPLE, 4),
    littleEndian(BYTES_A_SAMPLE, 2),
    littleEndian(BYTES_A_SAMPLE * 8, 2),
  ];
  const data = samples.map((sample) => littleEndian(Math.round(sample * 0x7fff), BYTES_A_SAMPLE));
  return chunk('RIFF', [Buffer.from('WAVE'), chunk('fmt ', format), chunk('data', data)]);
}
