import { PermissionStatus } from 'expo';
import { sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Muting } from '../../utils/alerts/faults';
import type { Instant } from '../../utils/time/zone';
import type { NotificationService, TappedAlert } from '../notifications';
import type { Permission } from '../permission';
import { channelMuting, makeChannels } from './notificationChannels';
import { androidRequest, iosRequest } from './notificationRequest';
import { toPermission } from './permission';

const SHOW_AND_SOUND = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function permissionOf(response: Notifications.NotificationPermissionsStatus): Permission {
  // On Android only the status takes in the app's notification switch, which no dialog turns on.
  const switchedOff = response.granted && response.status === PermissionStatus.DENIED;
  return switchedOff ? 'blocked' : toPermission(response);
}

async function iosMuting(): Promise<Muting | null> {
  const { ios } = await Notifications.getPermissionsAsync();
  return ios?.allowsSound === false ? 'soundOff' : null;
}

function readRequest({ identifier, content }: Notifications.NotificationRequest): TappedAlert {
  return { id: identifier, at: Number(content.data?.at), soundId: String(content.data?.soundId) };
}

/** Android lists the countdown and the player here too. They have no instant, so they stay. */
async function dismissBefore(instant: Instant) {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const { id, at } = readRequest(request);
    if (at < instant) await Notifications.dismissNotificationAsync(id);
  }
}

function onTap(listener: (alert: TappedAlert) => void) {
  function take({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    listener(readRequest(notification.request));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) take(launchTap);
  return () => subscription.remove();
}

export function createPhoneNotifications(): NotificationService {
  const onIos = Platform.OS === 'ios';
  // With no handler, an alert that falls due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(SHOW_AND_SOUND),
  });

  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    requestPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
    prepareSounds: onIos ? () => Promise.resolve() : makeChannels,
    muting: onIos ? iosMuting : channelMuting,
    pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(readRequest),
    async schedule(alert) {
      await Notifications.scheduleNotificationAsync((onIos ? iosRequest : androidRequest)(alert));
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismissBefore,
    onTap,
    openSoundSettings: () => sendIntent('android.settings.SOUND_SETTINGS'),
  };
}
