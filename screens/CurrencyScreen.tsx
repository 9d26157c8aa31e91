import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Converter } from '../components/currency/Converter';
import { PairCard } from '../components/currency/PairCard';
import { RateCard } from '../components/currency/RateCard';
import { FailureBanner } from '../components/online/FailureBanner';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useRates } from '../hooks/online/useRates';
import { useStores } from '../hooks/useStores';
import { quoteFor } from '../utils/currency/convert';

export function CurrencyScreen() {
  const { t } = useTranslation();
  const { cache, refreshing, failure, retry } = useRates();
  const pair = useStore(useStores().currencyPair);
  const title = t('features.Currency.short');

  if (!cache) {
    const state = failure ? 'unavailable' : 'loading';
    return (
      <Screen title={title}>
        <EmptyState title={t(`currency.${state}`)} message={t('currency.needsOneConnection')}>
          <Button
            icon="refresh"
            label={t(failure ? 'common.retry' : 'common.loading')}
            busy={refreshing}
            onPress={retry}
          />
        </EmptyState>
        <FailureBanner failure={failure} />
      </Screen>
    );
  }

  const quote = quoteFor(pair, cache.rates);
  return (
    <Screen title={title}>
      <Converter quote={quote} fetchedAt={Date.parse(cache.fetchedAt)} />
      <PairCard pair={quote} codes={Object.keys(cache.rates)} />
      <RateCard quote={quote} publishedOn={cache.publishedOn} />
      {failure === 'noConnection' ? (
        <Banner icon="wifi-off" message={t('currency.offline')} />
      ) : (
        !refreshing && <FailureBanner failure={failure} onRetry={retry} />
      )}
    </Screen>
  );
}
