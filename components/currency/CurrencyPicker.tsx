import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { currencyName, searchCurrencies } from '../../utils/currency/currencies';
import { Options } from '../ui/Options';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type CurrencyPickerProps = {
  title: string;
  codes: string[];
  value: string;
  onChange: (code: string) => void;
  onClose: () => void;
};

export function CurrencyPicker({ title, codes, value, onChange, onClose }: CurrencyPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typed, setTyped] = useState('');

  const options = searchCurrencies(typed, codes).map((code) => {
    const name = currencyName(code, language);
    return { value: code, label: name, detail: name === code ? undefined : code };
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label={t('currency.search')} value={typed} onChangeText={setTyped} />
      {options.length > 0 ? (
        <Options title={title} options={options} value={value} onChange={onChange} />
      ) : (
        <Text ink="secondary">{t('common.noMatch')}</Text>
      )}
    </Sheet>
  );
}
