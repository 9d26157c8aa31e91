import { screen } from '@testing-library/react-native';
import { RootStack } from '../../navigation/RootStack';
import { Tabs } from '../../navigation/Tabs';
import { openApp } from '../support/app';

const NEVER_LOCKED = [
  'Tabs',
  'CitySearch',
  'PrayerSettings',
  'AlertStatus',
  'Contact',
  'GuestCode',
  'Invitation',
  'Settings',
  'About',
  'Credits',
];

const { screens, groups } = RootStack.config;
const routes = [screens, ...Object.values(groups).map((group) => group.screens)].flatMap((group) =>
  Object.entries(group ?? {}),
);

test.each(routes.filter(([name, { linking }]) => linking && !NEVER_LOCKED.includes(name)))(
  'a link to %s meets the gate',
  async (_name, { linking }) => {
    const path = (linking.path ?? linking).replace(/:\w+\??/g, '1');
    await openApp({ path, guest: false });
    expect(screen.getByRole('heading', { name: 'Misafir kodunuz' })).toBeVisible();
  },
);

test('every route is either behind the gate or on the open list', () => {
  const outside = routes.map(([name]) => name).filter((name) => !(name in groups.guests.screens));
  expect(outside.sort()).toEqual([...NEVER_LOCKED].sort());
});

test('the tabs, which are never locked, are only these', () => {
  expect(Object.keys(Tabs.config.screens)).toEqual(['Home', 'Times', 'Library', 'Qibla', 'More']);
});
