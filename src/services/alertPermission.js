import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const CHANNEL_ID = 'reminders';

export async function makeChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'The care reminders that you set for your cats',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function permission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (Platform.OS !== 'android') return status;

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  // Android 13 says "denied" before it has ever asked. The channel is made just before asking, so
  // its absence tells that from a refusal.
  return status === 'denied' && canAskAgain && !channel ? 'undetermined' : status;
}

async function requestPermission() {
  await makeChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return permission();
}

export const alertPermission = { permission, requestPermission };
