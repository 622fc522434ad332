import { RECORD_TYPES, recordSchemas, recordStub } from '@forewhisker/schema';

// An entry is a record as this phone holds it: `{ type, record, unsent, refusal }`. `unsent` is the
// operation that the server has yet to accept, so a record and its outbox mark are one write.

export const entryKey = (type, id) => `${type}/${id}`;
export const keyOf = ({ type, record }) => entryKey(type, record.id);
export const isLive = (entry) => entry !== undefined && entry.unsent !== 'delete';

/** The entry if this version can use it. Fields from a newer version are kept as they are. */
export function checkEntry(entry) {
  if (!RECORD_TYPES.includes(entry?.type)) return undefined;
  const schema = isLive(entry) ? recordSchemas[entry.type] : recordStub;
  const { data } = schema.safeParse(entry.record);
  return data && { ...entry, record: { ...entry.record, ...data } };
}
