import { scene } from '../support/scene';

/** Leaves minutes between the taps, as a pilgrim does. */
async function walk({ app, t }, rounds) {
  for (let done = 0; done < rounds; done++) {
    await app.leaveAndReturn({ now: `2027-02-02T10:${10 + done * 5}+03:00` });
    await app.tap(t('guide.dial.counting.label', { rounds: done }));
  }
}

async function openHajjTypes({ app, t }) {
  await app.tap(t('guide.rites.hajj'), 'radio');
  await app.tap(new RegExp(`^${t('guide.hajjType')}`));
}

scene('tawaf', { path: 'guide/umrah/umrah/umrah-tawaf' }, (tools) => walk(tools, 3));

scene('umrah', { path: 'guide/umrah/road/setting-out' }, async ({ app, t }) => {
  for (let step = 0; step < 3; step++) await app.tap(t('guide.step.markDone'));
  await app.followLink('guide');
});

scene('hajj-types', { path: 'guide' }, openHajjTypes);

scene('arafat', { path: 'guide/hajj/arafat/arafat' });

scene('say-tapped-twice', { path: 'guide/hajj/before-arafat/early-say' }, async (tools) => {
  await walk(tools, 6);
  await tools.app.tap(tools.t('guide.dial.counting.label', { rounds: 6 }));
});

scene('optional-step', { path: 'guide/hajj/arafat/mina' });

scene('prohibitions', { path: 'guide/prohibitions' });

scene('home-on-arefe', { at: 'arafat', now: '2027-05-15T17:30+03:00' });
