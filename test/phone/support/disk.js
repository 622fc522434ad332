import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.name]));

const empty = (folder) => folder.list().forEach((entry) => entry.delete());

/** A view of the in-memory file system that expo-file-system ships for Jest. */
export const disk = {
  reset() {
    [Paths.document, Paths.cache].forEach(empty);
  },

  lastingFiles: () => filesIn(Paths.document),
  cachedFiles: () => filesIn(Paths.cache),
  clearCache: () => empty(Paths.cache),
  read: (uri) => new File(uri).textSync(),

  /** Writes a temporary file as a native module would, and gives its address. */
  cache(folder, extension, text) {
    const file = new File(Paths.cache, folder, randomUUID() + extension);
    file.create({ intermediates: true });
    file.write(text);
    return file.uri;
  },
};
