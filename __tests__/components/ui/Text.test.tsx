import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../../../components/ui/Text';

test('a screen reader says an alert as it appears, and no other text', () => {
  render(
    <>
      <Text>Otelin adı</Text>
      <Text role="alert">Bir ad yazın</Text>
    </>,
  );
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Bir ad yazın']]);
});

test('a live text is marked in the way that Android reads', () => {
  render(<Text aria-live="polite">Sağa dönün</Text>);
  expect(screen.getByText('Sağa dönün')).toHaveProp('accessibilityLiveRegion', 'polite');
});
