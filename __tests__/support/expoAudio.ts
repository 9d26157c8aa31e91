/** expo-audio and expo-file-system at their boundary, with the rules of their native sides. */
export const native = {
  mode: null,
  active: true,
  players: [],
  recorders: [],
  files: new Set(),
  preloaded: new Set(),
};

export function resetNative() {
  Object.assign(native, { mode: null, active: true, players: [], recorders: [], inCall: false });
  native.files.clear();
  native.preloaded.clear();
}

export const settled = () => new Promise((resolve) => setImmediate(resolve));

function createAudioPlayer(_source, options) {
  const player = {
    options,
    sounding: false,
    currentStatus: { isLoaded: false, isBuffering: true, playing: false },
    addListener: (_event, listener) => (player.emit = listener),
    replace: (source) => (player.source = source),
    // Android ignores `play` while audio is switched off.
    play: () => (player.sounding = native.active),
    pause: () => (player.sounding = false),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  native.players.push(player);
  return player;
}

class AudioRecorder {
  uri = '';
  isRecording = false;
  release = jest.fn();

  constructor(options) {
    this.options = options;
    native.recorders.push(this);
  }

  async prepareToRecordAsync() {
    if (this.uri) throw new Error('Already prepared');
    this.uri = `file:///cache/recording-${native.recorders.length}.m4a`;
    native.files.add(this.uri);
  }

  record() {
    if (!native.mode.allowsRecording || native.inCall) throw new Error('Recording is disabled');
    this.isRecording = true;
  }

  async stop() {
    this.isRecording = false;
  }

  getStatus() {
    return {
      isRecording: this.isRecording,
      ...(this.options.isMeteringEnabled && { metering: -20 }),
    };
  }
}

export const expoAudio = {
  RecordingPresets: jest.requireActual('../../node_modules/expo-audio/src/RecordingConstants')
    .RecordingPresets,
  AudioModule: { AudioRecorder },
  createAudioPlayer,
  setAudioModeAsync: async (mode) => (native.mode = mode),
  setIsAudioActiveAsync: async (active) => (native.active = active),
  preload: async (url) => native.preloaded.add(url),
  clearAllPreloadedSources: async () => native.preloaded.clear(),
};

export const expoFileSystem = {
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }

    get exists() {
      return native.files.has(this.uri);
    }

    write = () => native.files.add(this.uri);
    delete = () => native.files.delete(this.uri);
  },
};
