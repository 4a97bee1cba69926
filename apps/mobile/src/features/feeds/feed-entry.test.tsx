import { fireEvent, screen } from 'expo-router/testing-library';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';

const UPDATE = {
  id: 'bands',
  source: 'storm_center',
  title: 'Bands by 6 PM',
  body: 'Stay off the bridges.\nThe Skyway is next.\n\n• Charge your phone.',
  publishedAt: NOW,
  author: 'Ana Ruiz',
  url: null,
  severity: 'extreme',
};

function openFeed(item, saved) {
  const routes = {
    '/feeds': ({ query }) => ({
      items: query.get('source') === item.source ? [item] : [],
      total: 1,
      freshness: FRESH,
    }),
  };
  return openApp('/feeds?source=storm_center', { routes, saved });
}

test("an update shows its severity, and keeps its writer's line breaks", async () => {
  await openFeed(UPDATE);
  fireEvent.press(await screen.findByText('Extreme'));
  expect(await screen.findByText('Charge your phone.')).toBeOnTheScreen();
  expect(screen.getByText(/^Stay off/).props.children).toContain(
    'Stay off the bridges.\nThe Skyway is next.',
  );
});

test('a retracted update shows the reason, and neither its severity nor its text', async () => {
  await openFeed({ ...UPDATE, retraction: { at: NOW, reason: 'Sent in error.' } });
  expect(await screen.findByText('Sent in error.')).toBeOnTheScreen();
  expect(screen.queryByText(/Extreme|Stay off/)).toBeNull();
});

test('English text is marked as such for a Spanish reader', async () => {
  await openFeed(UPDATE, { language: 'es' });
  fireEvent.press(await screen.findByText('Extrema'));
  expect(await screen.findByText('Texto oficial, en inglés')).toBeOnTheScreen();
});
