import { screen } from '@testing-library/react-native';
import { openApp, tap, type } from '../../support/app';

test('a list that is longer than the screen is drawn whole', async () => {
  await openApp({ path: 'notes' });
  await tap('Yol günlüğü');
  await type('Notunuz', Array.from({ length: 40 }, (_, index) => `Hediye ${index}`).join('\n'));

  await tap('Liste', 'switch');

  expect(screen.getAllByRole('checkbox')).toHaveLength(40);
});
