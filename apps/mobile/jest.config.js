const NEEDS_BABEL =
  'react-native|@react-native|expo|@expo|standard-navigation|@rnmapbox|@maplibre|@gorhom|decode-uri-component|flatbush|flatqueue|jotai|mingo|p-limit|yocto-queue|lucide-react-native';

const project = (platform, testMatch) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/test/setup.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^decode-uri-component$': '<rootDir>/decode-uri-component.cjs',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${NEEDS_BABEL}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
};

module.exports = {
  // Most code is the same on both, so a file runs as iOS unless it is named *.both.test.* or *.android.test.*.
  projects: [
    project('ios', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}', '!**/*.android.test.*']),
    project('android', ['<rootDir>/{src,test}/**/*.{both,android}.test.{ts,tsx}']),
  ],
  // With an empty cache, a worker's first test compiles the whole app, which takes a busy machine two minutes.
  testTimeout: 300_000,
  // A worker keeps each test file's copy of the app, and would near Node's limit by the end.
  workerIdleMemoryLimit: '1500MB',
};
