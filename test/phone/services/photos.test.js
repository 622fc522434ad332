import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { photos } from '../../../src/services/photos.js';
import { camera } from '../support/camera.js';
import { disk } from '../support/disk.js';

const PICTURE = { width: 4032, height: 3024, gps: '52.5,13.4' };
const BYTES = new Uint8Array([0xff, 0xd8, 1, 2, 0xff, 0xd9]);

async function keep(name, picture) {
  camera.chosen = [picture];
  const { uris } = await photos.pick('camera', 1);
  await photos.keep(name, uris[0]);
}

describe('picking', () => {
  test.each(['camera', 'library'])('cancelling the %s gives no photos', async (source) => {
    expect(await photos.pick(source, 1)).toEqual({ refused: false, uris: [] });
  });

  test('a refused camera is told, and the library still works', async () => {
    camera.isAllowed = false;
    camera.chosen = [PICTURE];
    expect(await photos.pick('camera', 1)).toEqual({ refused: true, uris: [] });
    expect((await photos.pick('library', 1)).uris).toHaveLength(1);
  });

  test('refused storage on an old Android is a refusal, and other failures are errors', async () => {
    camera.failure = 'ERR_USER_REJECTED_PERMISSIONS';
    expect((await photos.pick('camera', 1)).refused).toBe(true);
    camera.failure = 'ERR_FAILED_TO_PICK_MEDIA';
    await expect(photos.pick('camera', 1)).rejects.toThrow(camera.failure);
  });

  test('the limit holds even if the chooser ignores it', async () => {
    camera.chosen = Array(5).fill(PICTURE);
    expect((await photos.pick('library', 3)).uris).toHaveLength(3);
    expect(camera.libraryOptions).toMatchObject({
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
  });

  test('a pick that Android interrupted is recovered once', async () => {
    camera.interrupted = [PICTURE];
    expect(await photos.recover()).toHaveLength(Platform.select({ android: 1, ios: 0 }));
    expect(await photos.recover()).toEqual([]);
  });
});

describe('keeping', () => {
  test.each([
    [PICTURE, 1600, 1200],
    [{ ...PICTURE, isSideways: true }, 1200, 1600],
    [{ width: 640, height: 480 }, 640, 480],
    [{ width: 16_000, height: 2 }, 1600, 1],
  ])('%j becomes a JPEG of %i by %i with no tags', async (picture, width, height) => {
    await keep('miso', picture);
    expect(JSON.parse(disk.read(await photos.uri('miso')))).toEqual({
      width,
      height,
      format: 'jpeg',
    });
    expect(disk.cachedFiles()).toEqual([]);
    expect(camera.unreleased).toBe(0);
  });

  test('a photo can still be uploaded after the system clears the cache', async () => {
    await keep('miso', PICTURE);
    disk.clearCache();
    expect(await photos.uploadPart('miso')).toEqual({
      uri: expect.stringMatching(/^file:.*miso\.jpg$/),
      name: 'miso.jpg',
      type: 'image/jpeg',
    });
  });

  test('a file that is no picture is refused', async () => {
    await expect(keep('notes', { text: 'hello' })).rejects.toThrow('LOADING_FAILED');
    expect(await photos.names()).toEqual([]);
    expect(camera.unreleased).toBe(0);
  });

  test('a download is stored whole, and may be repeated', async () => {
    await photos.save('miso', BYTES.slice(0, 2));
    await photos.save('miso', BYTES);
    expect(await new File(await photos.uri('miso')).bytes()).toEqual(BYTES);
  });

  test('a download that fills the phone leaves no half photo', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeHalf() {
      this.write(BYTES.slice(0, 3));
      throw new Error('No space left on device');
    });
    await expect(photos.save('miso', BYTES)).rejects.toThrow('No space');
    expect(disk.lastingFiles()).toEqual([]);
  });

  test('a name that is a path is refused', async () => {
    await expect(photos.save('../miso', BYTES)).rejects.toThrow(RangeError);
  });
});

describe('removing', () => {
  beforeEach(() => Promise.all(['miso', 'zoe'].map((name) => photos.save(name, BYTES))));

  test('only the named photos go, and one that is already gone is no error', async () => {
    await photos.remove(['gone', 'miso']);
    expect(await photos.names()).toEqual(['zoe']);
    expect([await photos.uri('miso'), await photos.uploadPart('miso')]).toEqual([null, null]);
  });

  test('clearing the caches spares photos that are picked but not yet kept', async () => {
    camera.chosen = [PICTURE, PICTURE];
    const [{ uris }] = await Promise.all([photos.pick('library', 2), photos.clearCaches()]);
    await photos.keep('first', uris[0]);
    await photos.clearCaches();
    await photos.keep('second', uris[1]);
    expect(await photos.names()).toEqual(['miso', 'zoe', 'first', 'second']);
  });

  test('clearing the caches takes leftovers and spares the album', async () => {
    disk.cache('ImagePicker', '.heic', 'left by a crash');
    await photos.clearCaches();
    expect([...disk.cachedFiles(), ...camera.imageCaches]).toEqual([]);
    expect(await photos.names()).toEqual(['miso', 'zoe']);
  });
});
