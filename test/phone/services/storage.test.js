import { storage } from '../../../src/services/storage.js';
import { database } from '../support/database.js';

const numbered = (count) => Array.from({ length: count }, (_, n) => [`key-${n}`, `value-${n}`]);

test('10,000 values are written, listed, read in order and removed', async () => {
  const pairs = numbered(10_000);
  await storage.write(pairs);
  const keys = await storage.keys();
  expect(await storage.read(keys)).toEqual(pairs);

  await storage.remove(keys.slice(1));
  expect(await storage.read(['key-1', 'key-0'])).toEqual([['key-1', null], pairs[0]]);
});

test('empty lists are no error', async () => {
  await storage.write([]);
  await storage.remove([]);
  expect(await storage.read([])).toEqual([]);
});

test('values that cannot be read are null, and the rest are read', async () => {
  const pairs = numbered(600);
  await storage.write(pairs);
  database.unreadableKeys = new Set(['key-0', 'key-311', 'key-312', 'key-599']);

  expect(await storage.read(await storage.keys())).toEqual(
    pairs.map(([key, value]) => [key, database.unreadableKeys.has(key) ? null : value]),
  );
});

test('a write to a full phone is refused', async () => {
  database.isFull = true;
  await expect(storage.write(numbered(1))).rejects.toThrow('full');
});
