import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { Banner } from '../ui/Banner';

type RefusedCodeBannerProps = Pick<ComponentProps<typeof Banner>, 'actions'>;

/** Leads to the code screen, and stops blaming the code once the pilgrim is back with a new one. */
export function RefusedCodeBanner({ actions }: RefusedCodeBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const code = useStore(useStores().access, (access) => access.code);
  const [refusedCode] = useState(code);

  if (code !== refusedCode)
    return <Banner icon="key" message={t('online.codeReplaced')} actions={actions} />;

  const enter = {
    label: t('online.enterNewCode'),
    onPress: () => navigation.navigate('GuestCode'),
  };
  return (
    <Banner
      tone="fault"
      icon="key-alert"
      {...t('online.failures.codeRefused', { returnObjects: true })}
      actions={[enter, ...(actions ?? [])]}
    />
  );
}
