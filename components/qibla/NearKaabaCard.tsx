import { useTranslation } from 'react-i18next';
import type { LivePosition } from '../../hooks/place/useLivePosition';
import { useLanguage } from '../../hooks/useLanguage';
import { useSettingsAction } from '../../hooks/useSettingsAction';
import { formatDistance } from '../../utils/geo/formatDistance';
import type { Qibla } from '../../utils/qibla/qibla';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

type NearKaabaCardProps = { qibla: Exclude<Qibla, { kind: 'known' }>; location: LivePosition };

/** What to do at a position that is too near the Kaaba for how well it is known. */
export function NearKaabaCard({ qibla, location }: NearKaabaCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Card aria-live="polite">
      <Text role="heading" variant="time" align="center">
        {t(`qibla.${qibla.kind}.title`)}
      </Text>
      {qibla.kind === 'beside' ? (
        <>
          <Text align="center">{t('qibla.beside.message')}</Text>
          <Text variant="strong" ink="gold" align="center">
            {t('qibla.beside.distance', { distance: formatDistance(qibla.km, language) })}
          </Text>
        </>
      ) : (
        <LocationAdvice {...location} />
      )}
    </Card>
  );
}

function LocationAdvice({ allowed, allow, fix }: LivePosition) {
  const { t } = useTranslation();
  const openSettings = useSettingsAction();
  const whenAllowed = fix ? 'rough' : 'searching';

  return (
    <>
      <Text align="center">{t(`qibla.vague.${allowed ? whenAllowed : 'refused'}`)}</Text>
      {!allowed && <Button icon="crosshairs-gps" {...allow} />}
      {fix && <Button kind="outline" {...openSettings} />}
    </>
  );
}
