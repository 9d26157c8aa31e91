import { openApp, tap } from '../support/app';

const parsedFiles = () =>
  Object.keys(require.cache).filter((file) => /content.guide.*json$/.test(file));

test("none of the guide's text is parsed until the guide is opened", async () => {
  await openApp();
  expect(parsedFiles()).toEqual([]);
  await tap('Rehber');
  expect(parsedFiles()).not.toEqual([]);
});
