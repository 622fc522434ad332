import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { photoPicker } from '../../src/services/photoPicker.js';
import { JPEG_QUALITY, keptSize } from '../../src/services/photoSize.js';

const JPEG = 'image/jpeg';
const files = createStore('forewhisker', 'photos');
const addresses = new Map();

function forgetAddress(name) {
  URL.revokeObjectURL(addresses.get(name));
  addresses.delete(name);
}

async function store(name, blob) {
  await set(name, blob, files);
  forgetAddress(name);
}

// Decoding applies the rotation tag, and a canvas writes no tags.
async function redraw(uri) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const { width, height } = keptSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: JPEG, quality: JPEG_QUALITY });
}

export const photos = {
  ...photoPicker,

  async keep(name, uri) {
    await store(name, await redraw(uri));
    URL.revokeObjectURL(uri);
  },

  save: (name, bytes) => store(name, new Blob([bytes], { type: JPEG })),

  async uri(name) {
    const blob = await get(name, files);
    if (!blob) return null;
    if (!addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
    return addresses.get(name);
  },

  async uploadPart(name) {
    const blob = await get(name, files);
    return blob ? new File([blob], `${name}.jpg`, { type: JPEG }) : null;
  },

  names: () => keys(files),

  async remove(names) {
    await delMany(names, files);
    names.forEach(forgetAddress);
  },

  // A page caches a photo only through its address. Another tab may have removed the photo.
  async clearCaches() {
    const addressed = [...addresses.keys()];
    const kept = new Set(await keys(files));
    addressed.filter((name) => !kept.has(name)).forEach(forgetAddress);
  },
};
