import { RECORD_TYPES, recordSchemas, recordStub } from '@forewhisker/schema';
import { z } from 'zod/v3';

const UNREADABLE = 'The server could not read this change. Save it again, or update the app.';

const envelope = z.object({
  op: z.enum(['create', 'update', 'delete']),
  type: z.enum(RECORD_TYPES),
});

// The schema words the mistakes that an owner can make. Zod's own wording is for programmers.
function errorMap(issue, context) {
  const isZodsOwn = context.defaultError === z.defaultErrorMap(issue, context).message;
  return { message: isZodsOwn ? UNREADABLE : context.defaultError };
}

function unreadable(input, { issues: [{ path, message }] }) {
  const id = input?.record?.id;
  return { id: typeof id === 'string' ? id : null, fault: { reason: message, field: path[0] } };
}

/** Gives `{ id, type, isDelete, record }`, or `{ id, fault }` if the schema does not accept it. */
export function parseChange(input, accountId) {
  const head = envelope.safeParse(input, { errorMap });
  if (head.error) return unreadable(input, head.error);

  const { op, type } = head.data;
  const isDelete = op === 'delete';
  const schema = isDelete ? recordStub : recordSchemas[type];
  const { data: record, error } = schema.safeParse(input.record, { errorMap });
  if (error) return unreadable(input, error);

  if ('ownerId' in record) record.ownerId = accountId;
  return { id: record.id, type, isDelete, record };
}
