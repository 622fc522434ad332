export const FILLED_FIELDS = ['action', 'reason', 'mechanism'];

export function variantsOf(wording) {
  return Array.isArray(wording) ? wording : [{ text: wording }];
}

/** Every `[operator, operands]` in a JsonLogic rule. */
export function* operationsIn(rule) {
  if (Array.isArray(rule)) {
    for (const part of rule) yield* operationsIn(part);
  } else if (rule !== null && typeof rule === 'object') {
    // JsonLogic takes an object with any other number of keys for a value, and so for "true".
    const [operands] = Object.values(rule);
    yield [Object.keys(rule).join(', '), Array.isArray(operands) ? operands : [operands]];
    yield* operationsIn(operands);
  }
}
