import { StackActions, useNavigation } from '@react-navigation/native';
import type { HotelSpot } from '../../utils/hotel/spot';

/** Hands a spot back to the form. If no form is open yet, one takes this screen's place. */
export function useChooseHotelSpot(): (spot: HotelSpot) => void {
  const navigation = useNavigation();
  return (spot) => navigation.dispatch(StackActions.popTo('HotelForm', spot, { merge: true }));
}
