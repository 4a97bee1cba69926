// Stands in for expo-audio. A test moves a player's `currentTime` and calls its `report(status)`.
const players = [];

/** iOS's one audio session, as AudioModule.swift drives it. */
const session = {
  reset: () => Object.assign(session, { playsInSilentMode: false, isActive: false, isInCall: false }),
};

function createAudioPlayer({ uri }, { keepAudioSessionActive } = {}) {
  const player = {
    uri,
    currentTime: 0,
    paused: false,
    isBuffering: false,
    addListener: (_, listener) => ((player.report = listener), { remove() {} }),
    setActiveForLockScreen: jest.fn((_, metadata) => (player.lockScreen = metadata)),
    updateLockScreenMetadata: (metadata) => (player.lockScreen = metadata),
    clearLockScreenControls() {},
    play() {
      if (session.isInCall) throw new Error('Session activation failed');
      [session.isActive, player.paused] = [true, false];
    },
    pause() {
      player.paused = true;
      if (keepAudioSessionActive) return;
      // Speech, and a player that is still buffering, do not count as playing.
      const isHeard = ({ paused, currentTime }) => !paused && currentTime > 0;
      setTimeout(() => (session.isActive = players.some(isHeard)), 100);
    },
    remove() {},
    release: jest.fn(),
    replace: jest.fn((source) => Object.assign(player, source, { currentTime: 0 })),
  };
  players.push(player);
  return player;
}

async function setAudioModeAsync({ playsInSilentMode }) {
  await Promise.resolve();
  session.playsInSilentMode = playsInSilentMode;
}

module.exports = { players, session, createAudioPlayer, setAudioModeAsync };
