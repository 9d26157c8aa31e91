import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import type { ListedAdhan } from '../content/media';

const CLIP_SAMPLE_RATE = 22_050;
const CLIP_BYTES_A_SECOND = CLIP_SAMPLE_RATE * 2;
const FADE_SECONDS = 0.4;
const PHOTO_PIXELS = 1200;

/** Brings every recording to one loudness, so that a change of adhan is no change of volume. */
const LEVEL = 'aformat=channel_layouts=mono,loudnorm=I=-14:TP=-1.5';

export function hasFfmpeg(): boolean {
  return spawnSync('ffmpeg', ['-version']).status === 0;
}

/** No metadata is kept: a photograph's can say who took it, and where. */
function convert(source: string, target: string, options: Record<string, string | number>): void {
  const flags = Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
  const { status, stderr } = spawnSync(
    'ffmpeg',
    ['-v', 'error', '-y', '-i', source, '-map_metadata', '-1', ...flags, target],
    { encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(`ffmpeg cannot use it: ${stderr.trim().split('\n').at(-1) ?? ''}`);
  }
}

export function makeAlertClip(source: string, target: string, adhan: ListedAdhan): void {
  const [from, to] = adhan.alertCutSeconds;
  const fadeStart = Math.max(0, to - from - FADE_SECONDS);
  convert(source, target, {
    map: '0:a:0',
    af: `atrim=${from}:${to},asetpts=N/SR/TB,${LEVEL},afade=t=out:st=${fadeStart}:d=${FADE_SECONDS}`,
    ar: CLIP_SAMPLE_RATE,
    codec: 'pcm_s16le',
  });
  if (statSync(target).size / CLIP_BYTES_A_SECOND < fadeStart) {
    throw new Error('the recording ends before its alert cut does');
  }
}

/** It starts where the alert does, so a preview in the picker is what the pilgrim will hear. */
export function makeRecording(source: string, target: string, adhan: ListedAdhan): void {
  const end = adhan.stopFullAtSeconds === undefined ? '' : `:${adhan.stopFullAtSeconds}`;
  convert(source, target, {
    map: '0:a:0',
    af: `atrim=${adhan.alertCutSeconds[0]}${end},asetpts=N/SR/TB,${LEVEL}`,
    ar: 44_100,
    codec: 'aac',
    'b:a': '64k',
  });
}

export function makePhoto(source: string, target: string): void {
  convert(source, target, {
    map: '0:v:0',
    vf: `scale='min(${PHOTO_PIXELS},iw)':-2`,
    'frames:v': 1,
    'q:v': 5,
  });
}
