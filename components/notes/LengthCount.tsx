import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { isNearLimit, NOTE_LIMITS } from '../../utils/notes/limits';
import type { NoteText } from '../../utils/notes/note';
import { formatNumber } from '../../utils/text/formatNumber';
import { Text } from '../ui/Text';

type LengthCountProps = { field: keyof NoteText; text: string };

export function LengthCount({ field, text }: LengthCountProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!isNearLimit(field, text)) return null;

  return (
    <Text variant="label" ink="gold">
      {t(`notes.count.${field}`, {
        length: formatNumber(text.length, language),
        limit: formatNumber(NOTE_LIMITS[field], language),
      })}
    </Text>
  );
}
