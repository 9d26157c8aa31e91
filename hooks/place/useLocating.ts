import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../useStores';

/** "Use my location", with a label that follows its progress. The caller deals with the outcome. */
export function useLocating() {
  const { t } = useTranslation();
  const { place } = useStores();
  const [locating, setLocating] = useState(false);

  async function locate() {
    setLocating(true);
    const outcome = await place.followPhone();
    setLocating(false);
    return outcome;
  }

  return { locating, locate, label: t(locating ? 'location.locating' : 'location.use') };
}
