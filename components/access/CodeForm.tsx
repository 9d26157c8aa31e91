import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type CodeEntryOptions, useCodeEntry } from '../../hooks/access/useCodeEntry';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { useTextScale } from '../../hooks/useTheme';
import { whatsAppLink } from '../../utils/contact/contactLinks';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

/** It can break only in the middle, as the digits do. */
const BLANK_CODE = '••••\u00a0•••• ••••\u00a0••••';

export function CodeForm(options: CodeEntryOptions) {
  const { t } = useTranslation();
  const { whatsapp } = useServices().operator;
  const entry = useCodeEntry(options);
  const openLink = useOpenLink();
  // Enlarged at all, sixteen digits are wider than a small phone.
  const mayWrap = useTextScale() > 1;

  return (
    <>
      <TextField
        label={t('access.field')}
        placeholder={BLANK_CODE}
        variant="time"
        inputMode="numeric"
        autoComplete="off"
        multiline={mayWrap}
        submitBehavior="submit"
        value={entry.text}
        error={entry.error}
        onChangeText={entry.type}
        onSubmitEditing={entry.submit}
        style={styles.field}
      />
      <Button label={t('access.continue')} busy={entry.checking} onPress={entry.submit} />
      <Button
        kind="outline"
        icon="whatsapp"
        label={t('access.noCode')}
        onPress={() => void openLink(whatsAppLink(whatsapp, t('access.askForCode')), whatsapp)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { textAlign: 'center' },
});
