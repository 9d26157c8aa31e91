import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useFlushNotes } from '../../hooks/notes/useFlushNotes';
import { useLargeText } from '../../hooks/useTheme';
import type { SaveStatus } from '../../stores/notes/noteDraft';
import { Chips } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Every key is written at once. "Saved" waits for a pause, or it would blink at each one. */
const PAUSE_MS = 800;

type SaveIndicatorProps = { status: SaveStatus };

export function SaveIndicator({ status }: SaveIndicatorProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(status);
  const waitingForPause = status === 'saved' && shown === 'saving';
  if (shown !== status && !waitingForPause) setShown(status);

  useEffect(() => {
    if (!waitingForPause) return;
    const timer = setTimeout(() => setShown('saved'), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [waitingForPause]);

  if (shown === 'failed') return <Failure />;
  return (
    <View style={styles.row}>
      {shown === 'saved' && <Icon name="check-circle" size="sm" ink="primary" />}
      <Text variant="label" ink={shown === 'saved' ? 'primary' : 'secondary'}>
        {t(`notes.status.${shown}`)}
      </Text>
    </View>
  );
}

function Failure() {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const retry = { icon: 'refresh', label: t('common.retry'), onPress: useFlushNotes() } as const;
  return (
    <View style={styles.row}>
      <Text role="alert" variant="strong" ink="error" style={styles.grow}>
        {t('notes.status.failed')}
      </Text>
      {largeText ? <IconButton {...retry} /> : <Chips chips={[retry]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  grow: { flexGrow: 1 },
});
