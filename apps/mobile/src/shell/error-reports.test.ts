import { openClient } from './error-reports.ts';

// Phones get this build, where Jest would take the one for Node.
jest.mock('rollbar', () => ({
  default: jest.requireActual('../../../../node_modules/rollbar/dist/rollbar.umd.min.js'),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));

test('Rollbar starts without a global crypto, which Hermes lacks', async () => {
  const original = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  delete globalThis.crypto;
  try {
    const errorReports = { accessToken: 'token', endpoint: 'http://127.0.0.1:9/item' };
    expect(await openClient({ mode: 'replay', errorReports })).toHaveProperty('error');
  } finally {
    if (original) Object.defineProperty(globalThis, 'crypto', original);
  }
});
