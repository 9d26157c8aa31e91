import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuiet } from '../../hooks/alerts/useQuiet';
import { QUIET_HOURS } from '../../utils/alerts/quiet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** "Sessiz". It takes effect at once, because it is wanted at the mosque's door. */
export const QuietRow = memo(function QuietRow() {
  const { t } = useTranslation();
  const { notice, start, end } = useQuiet();
  const [open, setOpen] = useState(false);

  const closeAnd = (action: () => void) => () => {
    setOpen(false);
    action();
  };

  return (
    <>
      <Row
        icon={notice ? 'bell-sleep' : 'bell-sleep-outline'}
        iconInk={notice ? 'gold' : 'primary'}
        title={t('alerts.quiet.title')}
        subtitle={notice ?? t('alerts.quiet.summary')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('alerts.quiet.title')} onClose={() => setOpen(false)}>
          <Text>{t('alerts.quiet.explanation')}</Text>
          {QUIET_HOURS.map((hours) => (
            <Button
              key={hours}
              kind="outline"
              label={t('alerts.quiet.hours', { returnObjects: true })[hours]}
              onPress={closeAnd(() => start(hours))}
            />
          ))}
          {!!notice && <Button label={t('alerts.quiet.end')} onPress={closeAnd(end)} />}
        </Sheet>
      )}
    </>
  );
});
