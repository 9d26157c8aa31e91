import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { HOTEL_LIMITS, type HotelField, type HotelProblems } from '../../utils/hotel/hotel';
import { TextField } from '../ui/TextField';

/** Rooms and gates can have letters, so neither gets a number pad. */
const KEYBOARDS: Record<HotelField, TextInputProps> = {
  name: { autoCapitalize: 'words' },
  room: { autoCapitalize: 'characters', keyboardType: 'numbers-and-punctuation' },
  nearestGate: { autoCapitalize: 'words' },
  addressText: { autoCapitalize: 'words', multiline: true },
  phone: { inputMode: 'tel' },
};

type HotelInputProps = {
  field: HotelField;
  value: string;
  problem: HotelProblems[HotelField];
  onChange: (field: HotelField, text: string) => void;
  ref?: Ref<TextInput>;
};

export const HotelInput = memo(function HotelInput({
  field,
  value,
  problem,
  onChange,
  ref,
}: HotelInputProps) {
  const { t } = useTranslation();
  return (
    <TextField
      ref={ref}
      label={t(`hotel.form.labels.${field}`)}
      placeholder={field === 'name' ? undefined : t('hotel.form.optional')}
      value={value}
      onChangeText={(text) => onChange(field, text)}
      error={problem && t(`hotel.form.problems.${problem}`, { limit: HOTEL_LIMITS[field] })}
      autoCorrect={false}
      autoComplete="off"
      {...KEYBOARDS[field]}
    />
  );
});
