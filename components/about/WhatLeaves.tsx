import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const WAYS_OUT = [
  { name: 'assistant', icon: 'microphone-message' },
  { name: 'hotel', icon: 'map-marker-distance' },
  { name: 'map', icon: 'map' },
  { name: 'recitation', icon: 'headphones' },
  { name: 'code', icon: 'key-variant' },
] as const;

export function WhatLeaves() {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('about.leaves.title')}>
      {WAYS_OUT.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`about.leaves.${name}.what`)}
          subtitle={t(`about.leaves.${name}.when`)}
        />
      ))}
      <Text variant="secondary" ink="secondary">
        {t('about.leaves.footnote')}
      </Text>
    </RowGroup>
  );
}
