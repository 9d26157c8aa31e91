import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import type { Quote } from '../../utils/currency/convert';
import { readAmount } from '../../utils/currency/readAmount';
import type { Instant } from '../../utils/time/zone';
import { Card } from '../ui/Card';
import { TextField } from '../ui/TextField';
import { QuickAmounts } from './QuickAmounts';
import { ResultHero } from './ResultHero';

type ConverterProps = { quote: Quote; fetchedAt: Instant };

/** The result stands above the field, where the keyboard cannot cover it. */
export function Converter({ quote, fetchedAt }: ConverterProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('100');
  const { amount, fault } = readAmount(typed, useLanguage());

  return (
    <>
      <ResultHero amount={amount} quote={quote} fetchedAt={fetchedAt} />
      <Card>
        <TextField
          label={t('currency.amount', { code: quote.from })}
          variant="title"
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          value={typed}
          onChangeText={setTyped}
          error={fault && fault !== 'empty' ? t(`currency.faults.${fault}`) : undefined}
        />
        <QuickAmounts amount={amount} onChoose={setTyped} />
      </Card>
    </>
  );
}
