import { useServices } from './useServices';

/** The operator's number to ring from Saudi Arabia. */
export function useDutyPhone(): string {
  const { dutyPhone, phone } = useServices().operator;
  return dutyPhone ?? phone;
}
