import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp } from '../../../test/app.tsx';
import { readTimes } from './time-of-day.ts';

test.each([
  ['10 pm', ['22:00']],
  ['10:30 p. m.', ['22:30']],
  ['1030pm', ['22:30']],
  ['12 am', ['00:00']],
  ['12:05 p', ['12:05']],
  ['22.30', ['22:30']],
  ['24', ['00:00']],
  ['06:30', ['06:30']],
  ['11', ['11:00', '23:00']],
  ['730', ['07:30', '19:30']],
  ['12', ['00:00', '12:00']],
  ...['', '13 pm', '7:60', '25', 'night', '7:5'].map((typed) => [typed, []]),
])('"%s" can mean %j', (typed, times) => {
  expect(readTimes(typed)).toEqual(times);
});

test('"11" is a question, and changes nothing until it is answered', async () => {
  await openApp('/settings/notifications');
  fireEvent.press(await screen.findByRole('switch', { name: /^Use quiet hours/ }));
  fireEvent.changeText(await screen.findByLabelText('From'), '11');
  const night = await screen.findByRole('button', { name: '11:00 PM' });
  expect(screen.getByRole('button', { name: '11:00 AM' })).toBeOnTheScreen();
  expect(screen.getByText('Quiet from 10:00 PM to 7:00 AM.')).toBeOnTheScreen();
  fireEvent.press(night);
  expect(await screen.findByText('Quiet from 11:00 PM to 7:00 AM.')).toBeOnTheScreen();
});
