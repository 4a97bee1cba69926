// A phone that has not been asked about notifications. A test changes `phone` and calls its `emit`.
const listeners = { received: new Set(), response: new Set(), token: new Set() };
const fresh = () => ({
  permission: 'undetermined',
  answer: 'granted',
  token: 'a'.repeat(64),
  channels: {},
  muted: [],
  hasDoNotDisturbAccess: true,
  tray: [],
  lastResponse: null,
  /** A tap comes on another thread, and so can fall between two lines of the app's. */
  tapAfterFirstLook: null,
});
const phone = {
  ...fresh(),
  reset: (given) => Object.assign(phone, fresh(), given),
  /** The library keeps a tap, and then announces it. */
  tap: (response) => phone.emit('response', (phone.lastResponse = response)),
  emit: (name, event) => listeners[name].forEach((listener) => listener(event)),
};

const status = () => ({
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
  ios: { allowsAlert: true, allowsSound: !phone.muted.length },
});
const listen = (name) => (listener) => (
  listeners[name].add(listener),
  { remove: () => listeners[name].delete(listener) }
);

module.exports = {
  phone,
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  getPermissionsAsync: async () => status(),
  requestPermissionsAsync: async () => ((phone.permission = phone.answer), status()),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[phone]' }),
  getDevicePushTokenAsync: async () => (phone.emit('token', { data: phone.token }), { data: phone.token }),
  // Android ignores `bypassDnd` from an app without the access.
  async setNotificationChannelAsync(id, channel) {
    const { bypassDnd = false } = phone.hasDoNotDisturbAccess ? channel : (phone.channels[id] ?? {});
    phone.channels[id] = { ...channel, bypassDnd };
  },
  getNotificationChannelsAsync: async () =>
    Object.entries(phone.channels).map(([id, channel]) => ({
      id,
      ...channel,
      importance: phone.muted.includes(id) ? 2 : channel.importance,
    })),
  setNotificationHandler: (handler) => void (phone.handler = handler),
  scheduleNotificationAsync: async (request) => void phone.tray.push({ request }),
  getPresentedNotificationsAsync: async () => phone.tray,
  dismissNotificationAsync: async (id) =>
    void (phone.tray = phone.tray.filter(({ request }) => request.identifier !== id)),
  getLastNotificationResponse() {
    const { lastResponse, tapAfterFirstLook } = phone;
    phone.tapAfterFirstLook = null;
    if (tapAfterFirstLook) phone.tap(tapAfterFirstLook);
    return lastResponse;
  },
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationReceivedListener: listen('received'),
  addNotificationResponseReceivedListener: listen('response'),
  addPushTokenListener: listen('token'),
};
