/**
 * Small values of one kind that stay on this phone, such as drafts. They change in memory at once
 * and are written in turn.
 */
export function createNotes(shelf, kind, stored = []) {
  const nameOf = (key) => `${kind}/${key}`;
  const held = new Map(
    stored
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name.slice(kind.length + 1), value]),
  );

  return {
    held,
    nameOf,
    set(key, value) {
      held.set(key, value);
      return shelf.inTurn(async () => {
        // Fast typing queues several versions, and only the newest is worth writing.
        if (held.get(key) === value) await shelf.write([[nameOf(key), value]]);
      });
    },
    async remove(keys) {
      const present = keys.filter((key) => held.delete(key));
      if (present.length > 0) await shelf.inTurn(() => shelf.remove(present.map(nameOf)));
    },
  };
}
