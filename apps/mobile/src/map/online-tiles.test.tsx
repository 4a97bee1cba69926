import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { queryClient } from '@/data/query-client.ts';
import { useOnlineTiles } from './online-tiles.ts';

jest.mock('@/data/server-data.ts', () => ({
  useServerData: () => ({ data: { tilesUrl: 'https://tiles.example/planet' } }),
}));

test('the street tiles go when their server does, although the phone has stored its answer', async () => {
  jest.useFakeTimers();
  // Expo's fetch drops the `cache` option, and the system then answers from its store for as long as a reply is fresh.
  const phone = { isOnline: true, stored: new Set() };
  globalThis.fetch = async (url) => {
    if (!phone.isOnline && !phone.stored.has(url)) throw new TypeError('Network request failed');
    phone.stored.add(url);
    return { ok: true };
  };
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  const { result } = renderHook(() => useOnlineTiles(undefined), { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(result.current.online).toMatchObject({ url: 'https://tiles.example/planet' });

  phone.isOnline = false;
  await act(() => jest.advanceTimersByTimeAsync(121_000));
  expect(result.current.online).toBeUndefined();
});
