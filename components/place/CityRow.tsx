import { useLanguage } from '../../hooks/useLanguage';
import { type City, cityArea, cityName } from '../../utils/cities/city';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

type CityRowProps = { city: City; icon?: IconName; onChoose: (city: City) => void };

export function CityRow({ city, icon, onChoose }: CityRowProps) {
  const language = useLanguage();
  return (
    <Row
      icon={icon}
      title={cityName(city, language)}
      subtitle={cityArea(city, language)}
      onPress={() => onChoose(city)}
    />
  );
}
