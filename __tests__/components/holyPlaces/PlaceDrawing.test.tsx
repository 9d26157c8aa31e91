import { render } from '@testing-library/react-native';
import { DRAWINGS } from '../../../components/holyPlaces/drawings';
import { PlaceDrawing } from '../../../components/holyPlaces/PlaceDrawing';
import { findHolyPlace } from '../../../utils/holyPlaces/catalogue';

function shapesOf(place) {
  const { root } = render(<PlaceDrawing place={place} />);
  const paths = root.findAll((node) => node.type === 'RNSVGPath');
  return paths.map((path) => path.props.d).join('');
}

test('each of the 18 places has a drawing of its own', () => {
  const drawings = Object.keys(DRAWINGS).map((id) => shapesOf(findHolyPlace(id)));
  expect(new Set(drawings).size).toBe(18);
});

test("a place that staff add is drawn as its city's skyline", () => {
  expect(shapesOf({ id: 'added', city: 'mecca' })).not.toBe(
    shapesOf({ id: 'added', city: 'medina' }),
  );
});
