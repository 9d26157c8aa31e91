import { formatBearing } from '../../../utils/geo/formatBearing';

test('a bearing just short of north is written as 0°', () => {
  expect(formatBearing(359.7)).toBe('0°');
});
