import { daysBetween, monthsBetween } from './days.js';
import { counted } from './words.js';

/** "14 weeks", "about 3 years": in the unit that a vet would use at that age. */
export function describeAge({ birthDate, birthDateEstimated }, today) {
  const days = Math.max(0, daysBetween(birthDate, today));
  const months = monthsBetween(birthDate, today);
  const about = birthDateEstimated ? 'about ' : '';
  if (days < 14) return about + counted(days, 'day');
  if (months < 4) return about + counted(Math.floor(days / 7), 'week');
  if (months < 24 && months !== 12) return about + counted(months, 'month');
  return about + counted(Math.floor(months / 12), 'year');
}
