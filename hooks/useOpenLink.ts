import { useTranslation } from 'react-i18next';
import { dialLink } from '../utils/contact/contactLinks';
import type { Coordinates } from '../utils/geo/coordinates';
import { directionsLink } from '../utils/geo/directionsLink';
import { formatCoordinates } from '../utils/geo/formatCoordinates';
import { useCopy } from './useCopy';
import { useConfirm } from './useOverlays';
import { useServices } from './useServices';

/** Opens a link in another app. If none takes it, shows the number or address, to be copied. */
export function useOpenLink(): (url: string, toCopy?: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const confirm = useConfirm();
  const copy = useCopy();

  return async (url, toCopy = url) => {
    if (await links.open(url)) return;
    const agreed = await confirm({
      title: toCopy,
      message: t('contact.cannotOpen'),
      confirmLabel: t('common.copy'),
    });
    if (agreed) await copy(toCopy);
  };
}

export function useCall(): (number: string) => void {
  const openLink = useOpenLink();
  return (number) => void openLink(dialLink(number), number);
}

export function useOpenDirections(): (goal: Coordinates) => void {
  const { device } = useServices();
  const openLink = useOpenLink();
  return (goal) => void openLink(directionsLink(goal, device.system), formatCoordinates(goal));
}
