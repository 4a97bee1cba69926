import { focusManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

// A failed request is the only proof of being offline: a phone can have signal and still reach nothing.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** Refreshes on resume, and as soon as the connection comes or goes. Returns a function that stops it. */
export function refreshWithDevice(): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
    addNetworkStateListener(() => void queryClient.invalidateQueries({ queryKey: ['server'] })),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
