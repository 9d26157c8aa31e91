import { LIGHTS, ON_GRADIENT, PALETTES, TILE_GRADIENTS } from '../../constants/palettes';
import { contrast } from '../support/contrast';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

function weakPairs(inks, grounds) {
  const pairs = inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
  return pairs.filter(([ink, ground]) => contrast(channels(ink), channels(ground)) < 4.5);
}

describe.each(LIGHTS)('at %s, text has a contrast of 4.5', (light) => {
  const { text, secondary, primary, onPrimary, gold, error, page, card, cell, skyTop, hero } =
    PALETTES[light];

  test('on the page, cards and cells', () => {
    expect(weakPairs([text, secondary, primary, gold, error], [page, card, cell])).toEqual([]);
  });

  test('on buttons', () => {
    expect(weakPairs([onPrimary], [primary])).toEqual([]);
  });

  test('at the top of the sky', () => {
    expect(weakPairs([text], [skyTop])).toEqual([]);
  });

  test('on the hero', () => {
    expect(weakPairs(Object.values(ON_GRADIENT), hero)).toEqual([]);
  });
});

test('text on every tile has a contrast of 4.5', () => {
  expect(weakPairs(Object.values(ON_GRADIENT), Object.values(TILE_GRADIENTS).flat())).toEqual([]);
});

test("the measure draws WCAG's line between #767676 and #777777 on white", () => {
  expect(weakPairs(['#767676', '#777777'], ['#FFFFFF'])).toEqual([['#777777', '#FFFFFF']]);
});
