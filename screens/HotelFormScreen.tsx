import type { StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';
import { HotelInput } from '../components/hotel/HotelInput';
import { SpotCard } from '../components/hotel/SpotCard';
import { SpotSources } from '../components/hotel/SpotSources';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useHotelForm } from '../hooks/hotel/useHotelForm';
import { HOTEL_FIELDS } from '../utils/hotel/hotel';
import { type HotelSpot, spotIn } from '../utils/hotel/spot';

type HotelFormScreenProps = StaticScreenProps<
  (Partial<HotelSpot> & { isNew?: boolean }) | undefined
>;

export function HotelFormScreen({ route: { params } }: HotelFormScreenProps) {
  const { t } = useTranslation();
  const { values, position, problems, stage, change, save } = useHotelForm(
    spotIn(params),
    params?.isNew === true,
  );
  const scroll = useRef<ScrollView>(null);
  const inputToCorrect = useRef<TextInput>(null);
  const fieldToCorrect = HOTEL_FIELDS.find((field) => problems[field]);
  const showsProblems = stage === 'correcting';

  function submit() {
    if (position) inputToCorrect.current?.focus();
    else scroll.current?.scrollTo({ y: 0 });
    void save();
  }

  return (
    <Screen
      title={t('hotel.form.title')}
      scrollRef={scroll}
      footer={<Button label={t('common.save')} busy={stage === 'saving'} onPress={submit} />}
    >
      {position ? (
        <SpotCard lat={position.lat} lon={position.lon} />
      ) : (
        <Card title={t('hotel.form.whereIsIt')}>
          {showsProblems && (
            <Text role="alert" variant="label" ink="error">
              {t('hotel.form.noSpot')}
            </Text>
          )}
          <SpotSources />
        </Card>
      )}
      <Card>
        {HOTEL_FIELDS.map((field) => (
          <HotelInput
            key={field}
            ref={field === fieldToCorrect ? inputToCorrect : undefined}
            field={field}
            value={values[field]}
            problem={showsProblems ? problems[field] : undefined}
            onChange={change}
          />
        ))}
      </Card>
    </Screen>
  );
}
