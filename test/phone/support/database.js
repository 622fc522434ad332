/** AsyncStorage's native side. */
export const database = {
  reset() {
    Object.assign(this, { values: new Map(), unreadableKeys: new Set(), isFull: false });
  },

  nativeModules: {
    RNCAsyncStorage: {
      getAllKeys: (done) => done(null, [...database.values.keys()]),
      multiGet(keys, done) {
        if (keys.some((key) => database.unreadableKeys.has(key))) {
          return done({ message: 'Row too big to fit into CursorWindow' }, null);
        }
        done(
          null,
          keys.map((key) => [key, database.values.get(key) ?? null]),
        );
      },
      multiSet(pairs, done) {
        if (database.isFull) return done({ message: 'database or disk is full' });
        pairs.forEach(([key, value]) => database.values.set(key, value));
        done();
      },
      multiRemove(keys, done) {
        keys.forEach((key) => database.values.delete(key));
        done();
      },
    },
  },
};
