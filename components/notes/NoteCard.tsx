import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { friendlyDate } from '../../utils/notes/friendlyDate';
import type { Note } from '../../utils/notes/note';
import {
  noteHeading,
  notePreview,
  noteProgress,
  PREVIEW_LINES,
} from '../../utils/notes/noteSummary';
import type { CalendarDay } from '../../utils/time/calendarDay';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { paragraphStyle } from './paragraphStyle';

type NoteCardProps = { note: Note; query: string; today: CalendarDay };

export const NoteCard = memo(function NoteCard({ note, query, today }: NoteCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const language = useLanguage();

  const heading = noteHeading(note);
  const preview = notePreview(note, query);
  const progress = noteProgress(note);
  const date = friendlyDate(note.updatedAt, { today, zone: clock.zone(), language });
  const spoken = [heading, note.isPinned && t('notes.pinned'), ...preview, progress, date];

  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Note', { id: note.id })}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text
            variant="cardTitle"
            numberOfLines={2}
            style={[styles.fill, paragraphStyle(heading)]}
          >
            {heading}
          </Text>
          {note.isPinned && <Icon name="pin" ink="gold" />}
        </View>
        <View>
          {preview.map((paragraph, index) => (
            <Text
              key={index}
              numberOfLines={PREVIEW_LINES / preview.length}
              style={paragraphStyle(paragraph)}
            >
              {paragraph}
            </Text>
          ))}
        </View>
        <View style={styles.row}>
          <Text variant="secondary" ink="secondary" style={styles.fill}>
            {date}
          </Text>
          {progress !== null && <Badge label={progress} />}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
