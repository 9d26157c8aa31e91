import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

const TIPS = [
  { tip: 'hold', icon: 'cellphone' },
  { tip: 'turn', icon: 'rotate-right' },
  { tip: 'sun', icon: 'white-balance-sunny' },
  { tip: 'mosque', icon: 'mosque' },
] as const;

export const QiblaHelp = memo(function QiblaHelp() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('qibla.help.title');

  return (
    <>
      <IconButton icon="help-circle-outline" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {TIPS.map(({ tip, icon }) => (
            <Row
              key={tip}
              icon={icon}
              title={t(`qibla.help.${tip}.title`)}
              subtitle={t(`qibla.help.${tip}.message`)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
});
