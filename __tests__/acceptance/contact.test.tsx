import { screen } from '@testing-library/react-native';
import { followLink, launch, openApp, tap } from '../support/app';
import { createPhone, handovers } from '../support/phone';

const openContact = (knobs = {}) => openApp({ path: 'contact', guest: false, ...knobs });

test("Call opens the dialer with the operator's number", async () => {
  const phone = await openApp({ guest: false });
  await tap('İletişim');
  await tap(/^Ara,/);
  expect(handovers(phone)).toEqual([{ to: 'link', text: 'tel:+902120000000' }]);
});

test.each([
  ['WhatsApp', 'https://wa.me/905320000000'],
  ['E-posta', 'mailto:bilgi@example.com'],
  ['Suudi Arabistan yetkilisi', 'tel:+966500000000'],
  ['Acil çağrı merkezi', 'tel:911'],
  ['Ambulans', 'tel:997'],
  ['Konsolosluk Çağrı Merkezi', 'tel:+903122922929'],
])('one tap on %s opens %s', async (row, link) => {
  const phone = await openContact();
  await tap(new RegExp(`^${row},`));
  expect(handovers(phone)).toEqual([{ to: 'link', text: link }]);
});

test('a number that cannot be dialled is shown, and can be copied', async () => {
  const phone = await openContact({ linksOpen: false });
  await tap(/^Ara,/);
  expect(screen.getByRole('heading', { name: '+90 212 000 00 00' })).toBeVisible();
  await tap('Kopyala');
  expect(handovers(phone)).toEqual([{ to: 'clipboard', text: '+90 212 000 00 00' }]);
});

test('Contact names the operator with no code, no place and no connection', async () => {
  const phone = await launch(await createPhone({ online: false }));
  await followLink(phone, 'contact');
  expect(screen.getByRole('heading', { name: 'Örnek Turizm' })).toBeVisible();
});

test('an operator with no duty number has no row for one', async () => {
  const phone = await createPhone();
  phone.services.operator = { ...phone.services.operator, dutyPhone: undefined };
  await followLink(await launch(phone), 'contact');
  expect(screen.getByText('E-posta')).toBeVisible();
  expect(screen.queryByText(/nöbetçi/)).toBeNull();
});
