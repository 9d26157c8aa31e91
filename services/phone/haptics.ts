import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Haptics } from '../haptics';

export const phoneHaptics: Haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
};
