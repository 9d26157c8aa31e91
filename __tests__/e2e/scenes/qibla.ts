import { scene } from '../support/scene';

const path = 'qibla';

function showing(key, values = {}) {
  return ({ app, t }) => app.text(t(key, values)).waitFor();
}

function withChosenCity(name) {
  return async ({ app, page, t }) => {
    await app.tap(t('location.use'));
    await app.tap(name);
    await page.getByRole('tablist').waitFor();
    await app.followLink(path);
    await app.control(t('qibla.help.title')).waitFor();
  };
}

scene('turn', { path }, showing('qibla.turn.right', { degrees: 28 }));

scene('aligned', { path, at: 'medina', heading: 176 }, showing('qibla.turn.aligned'));

scene('uncalibrated', { path, interference: 15 }, showing('qibla.faults.uncalibrated.title'));

scene('metal', { path, interference: 50 }, showing('qibla.faults.metal.title'));

scene('tilted', { path, tilt: 75 }, showing('qibla.faults.tilted.title'));

scene('no-sensor', { path, at: 'konya', compass: false }, showing('qibla.noSensor.title'));

scene('beside', { path, at: 'kaaba' }, showing('qibla.beside.title'));

scene('rough-fix', { path, at: 'mecca', accuracyM: 2000 }, showing('qibla.vague.rough'));

scene('chosen-mecca', { fresh: true, answer: 'denied' }, withChosenCity(/^(Mekke|Mecca),/));

scene(
  'chosen-medina',
  { at: 'medina', fresh: true, answer: 'denied' },
  withChosenCity(/^Medin[ae],/),
);

scene('after-a-flight', { fresh: true, answer: 'denied' }, async (tools) => {
  await withChosenCity(/^Medin[ae],/)(tools);
  await tools.app.leaveAndReturn({ zone: 'Europe/Berlin' });
});

scene('starting', { path }, ({ app }) => app.turnKnobs({ active: false }));

scene('help', { path }, ({ app, t }) => app.tap(t('qibla.help.title')));
