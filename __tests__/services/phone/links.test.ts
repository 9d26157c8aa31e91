import { getInitialURL, openURL } from 'expo-linking';
import { phoneLinks } from '../../../services/phone/links';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => 'refik://notes'),
  openURL: jest.fn(),
  canOpenURL: async () => false,
}));

test('a link is opened even though canOpenURL says no', async () => {
  openURL.mockResolvedValue(true);
  expect(await phoneLinks.open('tel:911')).toBe(true);
});

test('a link that no app takes is reported and does not throw', async () => {
  openURL.mockRejectedValue(new Error('No Activity found'));
  expect(await phoneLinks.open('tel:911')).toBe(false);
});

test('the link that started the app is handed over only once', async () => {
  expect([await phoneLinks.launchUrl(), await phoneLinks.launchUrl()]).toEqual([
    'refik://notes',
    null,
  ]);
});

test('a link that starts the app again in the same process is handed over too', async () => {
  await phoneLinks.launchUrl();
  getInitialURL.mockResolvedValueOnce('refik://hotel');
  expect(await phoneLinks.launchUrl()).toBe('refik://hotel');
});
