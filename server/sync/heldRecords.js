/** What the server holds for each ledger entry, by id: the record, or the stub of a deleted one. */
export async function heldRecords(data, entries) {
  const toLoad = entries.filter(({ deleted, record }) => !deleted && !record);
  const records = new Map((await data.recordsOf(toLoad)).map((record) => [record.id, record]));

  for (const { id, updatedAt, deleted, record } of entries) {
    if (deleted) records.set(id, { id, updatedAt });
    else if (record) records.set(id, record);
  }
  return records;
}
