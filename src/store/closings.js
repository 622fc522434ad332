/** The edit that marks a recommendation 'done' or 'dismissed'. Deleting its record undoes that. */
export function closingOf(catId, { adviceCode, score, urgent, covers }, state, now) {
  const closedAt = new Date(now).toISOString();
  return {
    type: 'recommendation',
    fields: { catId, adviceCode, state, score, urgent, covers, closedAt },
  };
}
