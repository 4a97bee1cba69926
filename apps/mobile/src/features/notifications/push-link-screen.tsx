import { PushData } from '@storm/core/push/message';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Loading } from '@/ui/message.tsx';
import { openPush } from './open-push.ts';

/** Where the service worker sends a tap when no page of the app is open. */
export function PushLinkScreen(): ReactNode {
  const [data] = useState(PushData.safeParse(useLocalSearchParams()).data);
  useEffect(() => void (data ? openPush(data, 'replace') : router.replace('/alerts')), [data]);
  return <Loading />;
}
