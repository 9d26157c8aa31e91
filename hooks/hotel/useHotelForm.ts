import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import {
  checkDetails,
  HOTEL_FIELDS,
  type HotelDetails,
  type HotelField,
  NO_DETAILS,
} from '../../utils/hotel/hotel';
import type { HotelSpot } from '../../utils/hotel/spot';
import { useAskBeforeLeaving } from '../useAskBeforeLeaving';
import { useWrite } from '../useOverlays';
import { useStores } from '../useStores';
import { useHotel } from './useHotel';

/** With `isNew` the form starts empty, and the saved hotel stays until this one replaces it. */
export function useHotelForm(spot: HotelSpot | undefined, isNew: boolean) {
  const navigation = useNavigation();
  const store = useStores().hotel;
  const write = useWrite();
  const hotel = useHotel();
  const [typed, setTyped] = useState<Partial<HotelDetails>>({});
  const [stage, setStage] = useState<'filling' | 'correcting' | 'saving' | 'saved'>('filling');

  const edited = isNew ? null : hotel;
  const before = edited ?? NO_DETAILS;
  // A search result fills in the name and address, but never over what the pilgrim has typed.
  const values = { ...before, ...spot, ...typed };
  const position = spot ?? edited;
  const { details, problems } = checkDetails(values);
  const isChanged = !!spot || HOTEL_FIELDS.some((field) => values[field] !== before[field]);

  useAskBeforeLeaving(isChanged && stage !== 'saved');
  useEffect(() => {
    if (stage === 'saved') navigation.goBack();
  }, [stage, navigation]);

  const change = useCallback(
    (field: HotelField, text: string) => setTyped((earlier) => ({ ...earlier, [field]: text })),
    [],
  );

  async function save(): Promise<void> {
    if (!details || !position) {
      setStage('correcting');
      return;
    }
    setStage('saving');
    setStage((await write(store.save(details, position))) ? 'saved' : 'correcting');
  }

  return { values, position, problems, stage, change, save };
}
