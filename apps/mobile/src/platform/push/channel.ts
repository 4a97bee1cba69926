import type { Language } from '@storm/core/language';
import type { PushData, PushMessage } from '@storm/core/push/message';
import type { PushConfig, Registration } from '@storm/core/push/registration';

/** `unsupported` is a browser without Web Push, such as Safari on an iPhone outside the Home Screen. */
export type Permission = 'granted' | 'denied' | 'unasked' | 'unsupported';

export type Unsubscribe = () => void;

/** How pushes reach this device. */
export interface PushChannel {
  /** Resolves to the device's token. `config` asks the server which push services it has. */
  register(config: () => Promise<PushConfig>, language: Language): Promise<string>;
  /** Only a phone has this, since only its backups carry tokens elsewhere. It needs no permission. */
  owns?(token: string): Promise<boolean>;
  /** For pushes that arrive while the app is running. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  onNewToken?(handler: () => void): Unsubscribe;
  /** Only a browser has this. It keeps what the server was told, to tell it again if the token changes while closed. */
  keepRecord?(copy: { url: string; record: Registration } | undefined): Promise<void>;
  /** Only a channel that needs no server has this. It stands in for a test push. */
  replay?(): void;
}

/** The device's own notifications, whichever channel brings them. Android's settings list their kinds in `language`. */
export interface Tray {
  permission(): Promise<Permission>;
  /** A phone lets its user hide or silence warnings while the permission stays. */
  mutesWarnings(): Promise<boolean>;
  /** Only Android tells an app whether its warnings get through Do Not Disturb. */
  doNotDisturb?: { silencesWarnings(language: Language): Promise<boolean>; openSetting(): Promise<void> };
  /** Call it straight from a tap: a browser asks only then. */
  ask(language: Language): Promise<Permission>;
  /** Missing in a browser, where no page may open the settings. */
  openSettings?(): unknown;
  show(message: PushMessage, language: Language): Promise<void>;
  /** Also hears of the tap that started the app. */
  onTap(handler: (data: PushData) => void): Unsubscribe;
  /** `shownAt` is by the device's clock. */
  dismiss(isOver: (data: PushData, shownAt: number) => boolean): Promise<void>;
}
