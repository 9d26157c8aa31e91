import { type NotificationRequestInput, SchedulableTriggerInputTypes } from 'expo-notifications';
import type { Alert } from '../../utils/alerts/alert';
import { isBundled, SILENCE } from '../../utils/alerts/sounds';
import { VIBRATION_MS } from './notificationChannels';

function contentOf({ title, body, at, sound }: Alert) {
  return {
    title,
    body,
    // Left out, it would be the phone's tone: silence has to be asked for.
    sound: isBundled(sound) ? sound.alertFile : sound !== SILENCE,
    data: { at, soundId: sound.id },
  };
}

export function iosRequest(alert: Alert): NotificationRequestInput {
  const date = new Date(alert.at);
  return {
    identifier: alert.id,
    content: { ...contentOf(alert), interruptionLevel: 'timeSensitive' },
    // A DATE trigger becomes an interval here, which may not follow a change of the clock.
    trigger: {
      type: SchedulableTriggerInputTypes.CALENDAR,
      timezone: 'UTC',
      year: date.getUTCFullYear(),
      month: date.getUTCMonth() + 1,
      day: date.getUTCDate(),
      hour: date.getUTCHours(),
      minute: date.getUTCMinutes(),
      second: date.getUTCSeconds(),
    },
  };
}

export function androidRequest(alert: Alert): NotificationRequestInput {
  return {
    identifier: alert.id,
    // With neither sound nor vibration, the library would keep a silent alert from popping up.
    content: { ...contentOf(alert), vibrate: VIBRATION_MS },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: alert.at, channelId: alert.sound.id },
  };
}
