import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useCodeLabel } from '../../hooks/access/useCodeLabel';
import { useServices } from '../../hooks/useServices';
import { formatCode } from '../../utils/access/guestCode';
import { invitationText } from '../../utils/access/invitation';
import { Card } from '../ui/Card';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type GuestPassProps = { code: string };

export function GuestPass({ code }: GuestPassProps) {
  const { t } = useTranslation();
  const { links, operator } = useServices();
  const label = useCodeLabel();

  return (
    <>
      <Hero>
        <View style={styles.host}>
          <Text variant="strong" ink="onGradient" style={styles.name}>
            {t('access.guestOf', { operator: operator.name })}
          </Text>
          <Icon name="check-decagram" size="lg" ink="goldOnGradient" />
        </View>
        <Text variant="title" ink="onGradient">
          {label}
        </Text>
        <Text selectable variant="time" ink="goldOnGradient">
          {formatCode(code)}
        </Text>
      </Hero>
      <Card>
        <Row
          icon="account-multiple-plus"
          title={t('access.passOn')}
          subtitle={t('access.passOnDetail')}
          onPress={() => void links.share(invitationText(t, operator.name, code))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  host: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  name: { flex: 1 },
});
