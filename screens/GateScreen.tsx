import { useTranslation } from 'react-i18next';
import { CodeForm } from '../components/access/CodeForm';
import { Wordmark } from '../components/app/Wordmark';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import type { CodeEntryOptions } from '../hooks/access/useCodeEntry';
import { useFormAtTop } from '../hooks/access/useFormAtTop';
import { useServices } from '../hooks/useServices';
import { useLargeText } from '../hooks/useTheme';

export function GateScreen(options: CodeEntryOptions) {
  const { t } = useTranslation();
  const { operator } = useServices();
  const { typing, scrollRef } = useFormAtTop();
  const largeText = useLargeText();

  return (
    <Screen scene={!typing && !largeText && <Wordmark />} scrollRef={scrollRef}>
      <Card>
        {!typing && (
          <>
            <Text role="heading" variant="title">
              {t('access.gate.title')}
            </Text>
            <Text>{t('access.gate.message', { operator: operator.name })}</Text>
          </>
        )}
        <CodeForm {...options} />
      </Card>
    </Screen>
  );
}
