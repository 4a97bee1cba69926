import type { Language } from '@storm/core/language';
import { PUSH_KINDS, SOUND_OF_TONE, soundsAsWarning, Tone } from '@storm/core/push/kinds';
import { PushData, PushMessage } from '@storm/core/push/message';
import { notificationStrings } from '@storm/strings/notifications';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Permission, PushChannel, Tray } from './channel.ts';

const { AndroidImportance, AndroidNotificationVisibility } = Notifications;

const IMPORTANCE: Record<Tone, Notifications.AndroidImportance> = {
  quiet: AndroidImportance.LOW,
  watch: AndroidImportance.DEFAULT,
  warning: AndroidImportance.HIGH,
  emergency: AndroidImportance.MAX,
};
const WARNING_VIBRATION_MS = [0, 900, 300, 400, 300, 400];

/** Android shows nothing on a channel that the app has not made, and asks for permission only once there is one. */
async function createChannels(language: Language): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const tone of Tone.options) {
    await Notifications.setNotificationChannelAsync(tone, {
      name: notificationStrings[language].tones[tone],
      importance: IMPORTANCE[tone],
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      // Leaving the sound out gives the phone's own.
      ...(tone !== 'watch' && { sound: SOUND_OF_TONE[tone] ?? null }),
      ...(soundsAsWarning(tone) && {
        enableVibrate: true,
        vibrationPattern: WARNING_VIBRATION_MS,
        bypassDnd: true,
      }),
    });
  }
}

async function warningChannels(): Promise<Notifications.NotificationChannel[]> {
  const loud: string[] = Tone.options.filter(soundsAsWarning);
  return (await Notifications.getNotificationChannelsAsync()).filter(({ id }) => loud.includes(id));
}

const doNotDisturb: Tray['doNotDisturb'] = {
  async silencesWarnings(language) {
    // Android heeds `bypassDnd` only when a channel is saved while the app has Do Not Disturb access.
    await createChannels(language);
    return (await warningChannels()).some(({ bypassDnd }) => !bypassDnd);
  },
  async openSetting() {
    // The access has no effect on a channel that its user has changed, which only its own page can then let through.
    const hasAccess = (await warningChannels()).some(({ bypassDnd }) => bypassDnd);
    if (hasAccess) return Linking.openSettings();
    await Linking.sendIntent('android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS').catch(() =>
      Linking.openSettings(),
    );
  },
};

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
}

const dataOf = ({ request }: Notifications.Notification): PushData | undefined =>
  PushData.safeParse(request.content.data).data;

/** A send that timed out is made again. While the app is closed, the repeat replaces the first by its tag. */
const presented = new Set<string>();

Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const pushId = dataOf(notification)?.pushId;
    const isNew = !pushId || !presented.has(pushId);
    if (pushId) presented.add(pushId);
    return { shouldShowBanner: isNew, shouldShowList: isNew, shouldPlaySound: isNew, shouldSetBadge: false };
  },
});

export const tray: Tray = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async mutesWarnings() {
    if (Platform.OS === 'ios') {
      const { ios } = await Notifications.getPermissionsAsync();
      return ios?.allowsSound === false || ios?.allowsAlert === false;
    }
    const channels = await warningChannels();
    return channels.some(({ importance, sound }) => importance < AndroidImportance.DEFAULT || sound === null);
  },
  doNotDisturb: Platform.OS === 'android' ? doNotDisturb : undefined,
  async ask(language) {
    await createChannels(language);
    const allowCriticalAlerts = Boolean(Constants.expoConfig?.extra?.criticalAlerts);
    return permissionOf(
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowCriticalAlerts },
      }),
    );
  },
  openSettings: () => Linking.openSettings(),
  async show(message, language) {
    const tone: Tone = message.data.kind === 'test' ? PUSH_KINDS.test.loudest : 'watch';
    const content = { ...message, sound: SOUND_OF_TONE[tone] };
    const trigger = Platform.OS === 'android' ? { channelId: tone } : null;
    await createChannels(language);
    await Notifications.scheduleNotificationAsync({ identifier: content.data.eventKey, content, trigger });
  },
  onTap(handler) {
    // The library keeps each tap and then announces it, from another thread. Listening before the first look misses
    // none, and clearing what was taken repeats none.
    function takeTap(): void {
      const response = Notifications.getLastNotificationResponse();
      const data = response && dataOf(response.notification);
      if (!data) return;
      Notifications.clearLastNotificationResponse();
      handler(data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(takeTap);
    takeTap();
    return () => subscription.remove();
  },
  async dismiss(isOver) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const data = dataOf(notification);
      // iOS counts this date in seconds and Android in milliseconds.
      const shownAt = notification.date * (Platform.OS === 'ios' ? 1000 : 1);
      if (data && isOver(data, shownAt))
        await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  },
};

const nativeService = (): 'apns' | 'fcm' => (Platform.OS === 'ios' ? 'apns' : 'fcm');
const nativeToken = async (): Promise<string> =>
  `${nativeService()}:${(await Notifications.getDevicePushTokenAsync()).data}`;
const expoToken = async (): Promise<string> => (await Notifications.getExpoPushTokenAsync()).data;

export const deviceChannel: PushChannel = {
  async register(config, language) {
    await createChannels(language);
    // Expo's service takes 600 pushes a second, so it is only for a server that has nothing faster.
    return (await config()).providers.includes(nativeService()) ? nativeToken() : expoToken();
  },
  owns: async (token) => token === (await (token.startsWith('Expo') ? expoToken() : nativeToken())),
  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      const message = PushMessage.safeParse(request.content).data;
      if (message) handler(message);
    });
    return () => subscription.remove();
  },
  onNewToken(handler) {
    // Asking for the token also calls this listener, with the same one.
    let known: unknown;
    const subscription = Notifications.addPushTokenListener(({ data }) => {
      if (data !== known) handler();
      known = data;
    });
    return () => subscription.remove();
  },
};
