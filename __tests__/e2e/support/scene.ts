import path from 'node:path';
import { translator } from '../../../locales/i18n';
import { findContrastFaults } from './contrastFaults';
import { findLayoutFaults } from './layoutFaults';
import { expect, test } from './preview';

const LOOKS = [
  { light: 'day', language: 'tr' },
  { light: 'night', language: 'en' },
  { light: 'dawn', language: 'en' },
  { light: 'dusk', language: 'tr' },
];

/** The last is no phone. It is tall enough to show what the others have to scroll to. */
const SIZES = [
  { name: 'large', width: 430, height: 932, textScale: 1 },
  { name: 'small', width: 360, height: 640, textScale: 1 },
  { name: 'small-200', width: 360, height: 640, textScale: 2 },
  { name: 'whole-200', width: 360, height: 1920, textScale: 2 },
];

export async function settle(page) {
  await page.waitForTimeout(250);
  await page.evaluate(() => new Promise((done) => requestIdleCallback(done, { timeout: 2000 })));
}

/**
 * One state of one screen, in every light, both languages and each size. Each is checked for
 * names, targets, clipping and contrast, and its picture is left in build/scenes.
 */
export function scene(
  name,
  { fresh = false, path: link = '', ...knobs },
  reach = async (_tools) => {},
) {
  for (const { light, language } of LOOKS) {
    test(`${name} @${light}`, async ({ app, page }, { titlePath }) => {
      const t = translator(language);
      await (fresh ? app.install : app.open)({ language, ...knobs });
      await app.followLink('settings');
      await app.tap(t(`settings.lights.${light}`), 'radio');
      await expect(app.control(t(`settings.lights.${light}`), 'radio')).toBeChecked();
      await page.getByRole('status').waitFor({ state: 'detached' });
      await app.followLink(link);
      await reach({ app, page, t });
      await page.mouse.move(0, 0);

      const feature = path.parse(titlePath[0]).name;
      for (const { name: size, width, height, textScale } of SIZES) {
        await page.setViewportSize({ width, height });
        await app.turnKnobs({ textScale });
        await settle(page);
        await page.screenshot({ path: `build/scenes/${feature}/${name}.${light}.${size}.png` });
        expect.soft(await page.evaluate(findLayoutFaults), size).toEqual([]);
        if (height > 640) expect.soft(await findContrastFaults(page), size).toEqual([]);
      }
    });
  }
}
