import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withPlugins } = configPlugins;
const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// Firebase Messaging registers the phone with Google at start unless both of these are off.
const withoutMessagingStart = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const name of [
      'firebase_messaging_auto_init_enabled',
      'firebase_analytics_collection_enabled',
    ]) {
      addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });

/**
 * Reminders are local, but expo-notifications also prepares for push. List this before that plugin:
 * a plugin's changes are applied after those of the plugins below it.
 */
export const withoutPush = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutMessagingStart]);
