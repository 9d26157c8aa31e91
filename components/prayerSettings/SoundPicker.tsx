import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useSoundPreview } from '../../hooks/alerts/useSoundPreview';
import { useTestAlert } from '../../hooks/alerts/useTestAlert';
import { useLanguage } from '../../hooks/useLanguage';
import { type AlertSound, PHONE_TONE, SILENCE } from '../../utils/alerts/sounds';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Options } from '../ui/Options';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

const PHONE_TONE_DELAY_SECONDS = 2;

type SoundPickerProps = {
  title: string;
  sounds: AlertSound[];
  value: AlertSound;
  onChange: (sound: AlertSound) => void;
};

export function SoundPicker({ title, sounds, value, onChange }: SoundPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const preview = useSoundPreview();
  const sendTest = useTestAlert();
  const [open, setOpen] = useState(false);

  function listen() {
    // An app cannot play the phone's own tone: only a notification can.
    if (value === PHONE_TONE) void sendTest(value, PHONE_TONE_DELAY_SECONDS);
    else preview.play(value);
  }

  function pick(sound: AlertSound) {
    onChange(sound);
    preview.play(sound);
  }

  function close() {
    preview.stop();
    setOpen(false);
  }

  return (
    <View style={styles.picker}>
      <IconButton
        icon={preview.playing ? 'stop' : 'play'}
        ink="primary"
        label={t(preview.playing ? 'alerts.sound.stop' : 'alerts.sound.play')}
        disabled={value === SILENCE}
        onPress={preview.playing ? preview.stop : listen}
      />
      <View style={styles.row}>
        <Row
          title={value.name[language]}
          subtitle={t('alerts.sound.change')}
          onPress={() => setOpen(true)}
        />
      </View>
      {open && (
        <Sheet title={title} onClose={close}>
          <Options
            title={title}
            options={sounds.map((sound) => ({ value: sound, label: sound.name[language] }))}
            value={value}
            onChange={pick}
          />
          <Button label={t('alerts.sound.done')} onPress={close} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  row: { flex: 1 },
});
