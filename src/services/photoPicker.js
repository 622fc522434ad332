import * as ImagePicker from 'expo-image-picker';

const urisOf = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { refused: true, uris: [] };
  try {
    const result = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return { refused: false, uris: urisOf(result) };
  } catch (error) {
    // Up to Android 9 the camera also asks for storage as it opens.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { refused: true, uris: [] };
    throw error;
  }
}

// The system's picker hands over only what the owner chose, so it needs no permission.
async function chooseFromLibrary(limit) {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  // The file chooser of older Android versions ignores the limit.
  return { refused: false, uris: urisOf(result).slice(0, limit) };
}

export const photoPicker = {
  pick: (source, limit = 1) => (source === 'camera' ? takePhoto() : chooseFromLibrary(limit)),

  recover: async () => urisOf(await ImagePicker.getPendingResultAsync()),
};
