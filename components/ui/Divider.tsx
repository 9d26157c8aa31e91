import { View } from 'react-native';
import { usePalette } from '../../hooks/useTheme';

export function Divider() {
  const { border } = usePalette();
  return <View style={{ height: 1, backgroundColor: border }} />;
}
