import { LIMITS } from '@forewhisker/schema';

import { formatMoment } from '../utils/moments.js';
import { parseDay } from '../utils/parseDay.js';
import { shortened } from '../utils/words.js';
import { checkFields, gather } from './reading.js';

/** A visit that follows an urgent item starts with its `signs` filled in. */
export function newVisitValues(today, signs = []) {
  return {
    date: today,
    clinicName: '',
    reason: shortened(signs.map(({ label }) => label).join('; '), LIMITS.text),
    notes: signs.map(({ label, tickedAt }) => `${formatMoment(tickedAt)}: ${label}.`).join('\n'),
    photoKeys: [],
  };
}

export function readVisit(values, start, today) {
  const date = parseDay(values.date, today);
  const isAhead = date.value > today && date.value !== start.date;
  return gather({
    date: isAhead
      ? { error: 'That day has not come yet. For a booked visit, add a reminder.' }
      : date,
    ...checkFields('visit', values, ['reason', 'clinicName', 'notes', 'photoKeys']),
  });
}
