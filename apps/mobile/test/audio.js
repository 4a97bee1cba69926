// Stands in for expo-audio. A test moves a player's `currentTime` and calls its `report(status)`.
const players = [];

function createAudioPlayer({ uri }) {
  const player = {
    uri,
    currentTime: 0,
    paused: false,
    isBuffering: false,
    addListener: (_, listener) => ((player.report = listener), { remove() {} }),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls() {},
    play() {},
    pause() {},
    remove() {},
    release: jest.fn(),
    replace: jest.fn((source) => Object.assign(player, source, { currentTime: 0 })),
  };
  players.push(player);
  return player;
}

module.exports = { players, createAudioPlayer, setAudioModeAsync: async () => {} };
