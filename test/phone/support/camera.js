import { Platform } from 'react-native';

import { disk } from './disk.js';
import { codedError } from './nativeParts.js';

function handOver(pictures) {
  if (pictures.length === 0) return { canceled: true, assets: null };
  const assets = pictures.splice(0).map((picture) => ({
    uri: disk.cache('ImagePicker', '.heic', JSON.stringify(picture)),
  }));
  return { canceled: false, assets };
}

function heldInMemory(object) {
  camera.unreleased += 1;
  return { ...object, release: () => void (camera.unreleased -= 1) };
}

function manipulate(uri) {
  let size;
  const context = heldInMemory({
    resize(newSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      const { width, height, isSideways } = JSON.parse(disk.read(uri));
      if (!width) throw codedError('ERR_IMAGE_LOADING_FAILED');
      const shown = size ?? (isSideways ? { width: height, height: width } : { width, height });
      return heldInMemory({
        ...shown,
        saveAsync: async ({ format }) => ({
          uri: disk.cache('ImageManipulator', '.jpg', JSON.stringify({ ...shown, format })),
        }),
      });
    },
  });
  return context;
}

/**
 * The native sides of expo-image-picker, expo-image-manipulator and expo-image. A picture is JSON,
 * such as `{ width, height, isSideways, gps }`. The next pick hands over `chosen`; none cancels it.
 */
export const camera = {
  reset() {
    Object.assign(this, {
      isAllowed: true,
      failure: null,
      chosen: [],
      interrupted: [],
      libraryOptions: null,
      unreleased: 0,
      imageCaches: new Set(['memory', 'disk']),
    });
  },

  expoModules: {
    ExponentImagePicker: {
      requestCameraPermissionsAsync: async () => ({ granted: camera.isAllowed }),
      async launchCameraAsync() {
        if (!camera.isAllowed) throw codedError('ERR_MISSING_CAMERA_PERMISSION');
        if (camera.failure) throw codedError(camera.failure);
        return handOver(camera.chosen);
      },
      async launchImageLibraryAsync(options) {
        camera.libraryOptions = options;
        return handOver(camera.chosen);
      },
      ...(Platform.OS === 'android' && {
        getPendingResultAsync: async () =>
          camera.interrupted.length > 0 ? handOver(camera.interrupted) : null,
      }),
    },
    ExpoImageManipulator: { manipulate },
    ExpoImage: {
      clearMemoryCache: async () => camera.imageCaches.delete('memory'),
      clearDiskCache: async () => camera.imageCaches.delete('disk'),
    },
  },
};
