// A zone west of UTC exposes code that treats a due date as an instant.
process.env.TZ = 'America/Los_Angeles';

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'immer',
];

const modulePathIgnorePatterns = ['<rootDir>/server/'];

const appProject = {
  displayName: 'app',
  preset: 'jest-expo/ios',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/dev/'],
  modulePathIgnorePatterns,
  // The React Native build of axios needs XMLHttpRequest, which has no network under Jest.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  // The preset does not transform .mjs files, which Lucide's icons are.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
};

// The vault server needs Node's own fetch classes, which the Expo preset replaces.
const devProject = {
  displayName: 'dev',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/dev/**/*.test.ts'],
  modulePathIgnorePatterns,
};

module.exports = {
  projects: [appProject, devProject],
  // The first test of a screen suite also transforms React Native.
  testTimeout: 60_000,
};
