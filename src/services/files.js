import { Directory, Paths } from 'expo-file-system';

/** Deletes a file or a folder that may not be there. */
export function discard(entry) {
  if (entry.exists) entry.delete();
}

export function ensured(folder) {
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

export const cacheFolder = (name) => new Directory(Paths.cache, name);
