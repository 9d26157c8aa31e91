// MPEG-1 Layer III (ISO 11172-3): mono, 48 kHz, 32 kbit/s.
const HEADER = '11111111111110110001010011000000';
const FRAME_BYTES = 96;
const FRAME_SECONDS = 1152 / 48_000;
const OPENING_GAIN = 198;
const FADE = 28;

const bits = (value: number, width: number) => value.toString(2).padStart(width, '0');

/** A frame whose spectrum has one line, after so many silent groups of four. */
function frame(pitch: number, gain: number): number[] {
  const spectrum = `${'1111'.repeat(pitch)}01110`;
  const granule = bits(spectrum.length, 12) + bits(0, 9) + bits(gain, 8) + bits(1, 30);
  const content = HEADER + bits(0, 18) + granule.repeat(2) + spectrum.repeat(2);
  const padded = content.padEnd(FRAME_BYTES * 8, '0');
  return Array.from({ length: FRAME_BYTES }, (_, byte) =>
    parseInt(padded.slice(byte * 8, byte * 8 + 8), 2),
  );
}

/** A fading tone as a real MP3, which is all that a phone will play. A step of pitch is 167 Hz. */
export function toneMp3(seconds: number, pitch = 3): Buffer {
  const frames = Math.ceil(seconds / FRAME_SECONDS);
  const gains = Array.from(
    { length: frames },
    (_, index) => OPENING_GAIN - Math.round((FADE * index) / frames),
  );
  return Buffer.from(gains.flatMap((gain) => frame(pitch, gain)));
}
