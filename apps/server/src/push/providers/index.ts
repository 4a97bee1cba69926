import type { ProviderName } from '@storm/core/push/registration';
import type { Context } from '../../runtime/context.ts';
import type { PushDb } from '../tables.ts';
import { providersInThread } from './thread.ts';
import { mailboxProvider } from './mailbox.ts';
import type { Provider } from './provider.ts';
import { readServiceSettings } from './settings.ts';
import type { WebPushKeys } from './web-push.ts';

export function openProviders(
  context: Context,
  db: PushDb,
  webPushKeys: () => Promise<WebPushKeys>,
): Map<ProviderName, Provider> {
  const providers = [
    ...providersInThread(context, readServiceSettings(context), webPushKeys),
    mailboxProvider(db, context.clock, { isPublic: context.settings.mode !== 'live' }),
  ];
  return new Map(providers.map((provider) => [provider.name, provider]));
}
