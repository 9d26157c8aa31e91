import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CodeForm } from '../components/access/CodeForm';
import { GuestPass } from '../components/access/GuestPass';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { useFormAtTop } from '../hooks/access/useFormAtTop';
import { useLeave } from '../hooks/useLeave';
import { useStores } from '../hooks/useStores';
import { GateScreen } from './GateScreen';

export function GuestCodeScreen() {
  const { t } = useTranslation();
  const { code } = useStore(useStores().access);
  const { typing, scrollRef } = useFormAtTop();
  const leave = useLeave();
  if (!code) return <GateScreen onAccepted={leave} />;

  return (
    <Screen title={t('access.title')} scrollRef={scrollRef}>
      {!typing && <GuestPass code={code} />}
      <Card title={t('access.newCode')}>
        <CodeForm onAccepted={leave} />
      </Card>
    </Screen>
  );
}
