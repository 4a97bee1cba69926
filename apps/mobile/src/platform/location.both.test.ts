import { locate } from './location.ts';

// As on Android, where every request goes to the system's own activity, even for a permission that is granted.
// That pauses the app, and the resume that follows takes a new fix.
jest.mock('expo-location', () => {
  const phone = { granted: false, pauses: 0 };
  return {
    phone,
    Accuracy: {},
    getForegroundPermissionsAsync: async () => ({ granted: phone.granted }),
    requestForegroundPermissionsAsync: async () => (phone.pauses++, { granted: (phone.granted = true) }),
    getCurrentPositionAsync: async () => ({ coords: { latitude: 28, longitude: -82, accuracy: 5 } }),
  };
});

test('a fix pauses the app only to ask for a permission that it lacks', async () => {
  for (let resumes = 0; resumes < 3; resumes++)
    expect(await locate()).toEqual({ lat: 28, lon: -82, accuracyM: 5 });
  expect(jest.requireMock('expo-location').phone.pauses).toBe(1);
});
