import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLargeText, usePalette } from '../../hooks/useTheme';
import { Card } from './Card';
import { Chips } from './Chips';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BannerProps = {
  icon: IconName;
  title?: string;
  message: string;
  /** A fault is something that the pilgrim has to put right. */
  tone?: 'notice' | 'fault';
  actions?: readonly { label: string; onPress: () => void }[];
};

export function Banner({ icon, title, message, tone = 'notice', actions }: BannerProps) {
  const palette = usePalette();
  const largeText = useLargeText();
  const ink = tone === 'fault' ? 'error' : 'gold';

  return (
    <Card
      role={tone === 'fault' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { borderColor: palette[ink] }]}
    >
      {!largeText && <Icon name={icon} ink={ink} />}
      <View style={styles.content}>
        <View>
          {title !== undefined && (
            <Text variant="strong" ink={ink}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </View>
        {actions && <Chips chips={actions} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row' },
  content: { flex: 1, gap: SPACE.sm },
});
