import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { cacheFolder, discard, ensured } from './files.js';
import { photoPicker } from './photoPicker.js';
import { JPEG_QUALITY, keptSize } from './photoSize.js';

const EXTENSION = '.jpg';
const DOWNLOADS = 'PhotoDownloads';
const TEMPORARY_FOLDERS = [DOWNLOADS, 'ImagePicker', 'ImageManipulator'];

// Records hold only a photo's name, since iOS moves the app's folder on each update.
const album = () => new Directory(Paths.document, 'photos');

function photoFile(name, folder = album()) {
  if (!/^[\w-]+$/.test(name)) throw new RangeError('That is not the name of a photo.');
  return new File(folder, name + EXTENSION);
}

// A photo is written in the cache and then moved, so the album never holds half of one.
const moveToAlbum = (file, name) =>
  file.move(photoFile(name, ensured(album())), { overwrite: true });

// Loading turns the picture upright, and saving writes none of its tags.
async function reencode(uri) {
  const context = ImageManipulator.manipulate(uri);
  let original, scaled;
  try {
    original = await context.renderAsync();
    scaled = await context.resize(keptSize(original)).renderAsync();
    const saved = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(saved.uri);
  } finally {
    // A camera's picture takes tens of megabytes, too much to leave to the garbage collector.
    [scaled, original, context].forEach((held) => held?.release());
  }
}

async function uriOf(name) {
  const file = photoFile(name);
  return file.exists ? file.uri : null;
}

// The caches can be cleared at any moment, and that must not take a photo on its way to the album.
let tasksUnderWay = 0;
let justPicked = new Set();

const usingCache =
  (task) =>
  async (...args) => {
    tasksUnderWay += 1;
    try {
      return await task(...args);
    } finally {
      tasksUnderWay -= 1;
    }
  };

export const photos = {
  pick: usingCache(async (source, limit) => {
    const result = await photoPicker.pick(source, limit);
    justPicked = new Set(result.uris);
    return result;
  }),

  recover: usingCache(async () => {
    const uris = await photoPicker.recover();
    uris.forEach((uri) => justPicked.add(uri));
    return uris;
  }),

  keep: usingCache(async (name, uri) => {
    try {
      await moveToAlbum(await reencode(uri), name);
    } catch (error) {
      // A failure ends the pick, and the rest of it becomes leftovers.
      justPicked.clear();
      throw error;
    }
    justPicked.delete(uri);
    if (uri.startsWith(Paths.cache.uri)) discard(new File(uri));
  }),

  save: usingCache(async (name, bytes) => {
    const download = photoFile(name, ensured(cacheFolder(DOWNLOADS)));
    download.write(bytes);
    await moveToAlbum(download, name);
  }),

  uri: uriOf,

  async uploadPart(name) {
    const uri = await uriOf(name);
    return uri && { uri, name: name + EXTENSION, type: 'image/jpeg' };
  },

  async names() {
    const files = album().exists ? album().list() : [];
    return files
      .filter(({ name }) => name.endsWith(EXTENSION))
      .map(({ name }) => name.slice(0, -EXTENSION.length));
  },

  async remove(names) {
    names.forEach((name) => discard(photoFile(name)));
  },

  async clearCaches() {
    if (tasksUnderWay === 0 && justPicked.size === 0) {
      TEMPORARY_FOLDERS.forEach((name) => discard(cacheFolder(name)));
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
