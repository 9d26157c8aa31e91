import { Asset } from 'expo-asset';
import type { Sound, Speaker } from '../../services/speaker';

function addressOf(source: Sound['source']): string {
  if ('asset' in source) return Asset.fromModule(source.asset).uri;
  if ('url' in source) return source.url;
  return URL.createObjectURL(new Blob([new Uint8Array(source.mp3)], { type: 'audio/mpeg' }));
}

/** Lets the preview be heard. */
export function browserSpeaker(): Speaker {
  let element: HTMLAudioElement | null = null;

  function resume() {
    const own = element;
    // A browser plays nothing before the page's first tap, which shows as a pause.
    own?.play().catch(() => own.paused && own.dispatchEvent(new Event('pause')));
  }

  function rest() {
    element?.pause();
    URL.revokeObjectURL(element?.src ?? '');
    element = null;
  }

  return {
    start({ source }, report) {
      rest();
      const own = new Audio(addressOf(source));
      own.onplaying = () => report('playing');
      own.onwaiting = () => report('loading');
      own.onpause = () => report(own.ended ? 'finished' : 'paused');
      own.onerror = () => report('failed');
      element = own;
      resume();
    },
    pause: () => element?.pause(),
    resume,
    rest,
  };
}
