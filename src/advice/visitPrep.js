import { describeAge } from '../utils/age.js';
import { formatDay } from '../utils/dateFormats.js';
import { dayOf, shiftDays, shiftMonths } from '../utils/days.js';
import { formatMoment } from '../utils/moments.js';
import {
  describeSex,
  describeWater,
  DIET_WORDS,
  LIVING_WORDS,
  STAGE_WORDS,
} from '../utils/profileWords.js';
import { newestFirst } from '../utils/sorting.js';
import { formatWeight } from '../utils/weightUnits.js';
import { idealRange } from './idealRange.js';
import { CLEANERS, PLANTS } from './library.js';
import { describeBreed, describePicks } from './profile.js';
import { signsOf } from './signs.js';
import { changeBetween, compareEntries, dailyEntries } from './weightTrend.js';
import { describeChange, describePercent } from './wording.js';

const LAST_VISITS = 3;
const LAST_WEIGHTS = 6;
const RECENT_SIGN_DAYS = 30;

const hazards = (table, codes) =>
  describePicks(
    table,
    codes.filter((code) => table.get(code)?.adviceCode !== null),
  );

function profileLines(cat, { lifeStage, evaluatedOn }) {
  const born = cat.birthDateEstimated ? '' : `, born ${formatDay(cat.birthDate)}`;
  return [
    ['Age', `${STAGE_WORDS[lifeStage]}, ${describeAge(cat, evaluatedOn)}${born}`],
    ['Sex', describeSex(cat)],
    ['Breed', describeBreed(cat)],
    ['Lives', LIVING_WORDS[cat.living]],
    ['Diet', DIET_WORDS[cat.diet]],
    ['Water', describeWater(cat)],
    ['Toxic plants', hazards(PLANTS, cat.plants)],
    ['Toxic cleaners', hazards(CLEANERS, cat.cleaners)],
  ];
}

// An owner may close the urgent item after phoning and before the visit, so recent signs count too.
function signLines(checks, { open, evaluatedOn }) {
  const stillOpen = open.find(({ urgent }) => urgent)?.covers ?? [];
  const since = shiftDays(evaluatedOn, -RECENT_SIGN_DAYS);
  return newestFirst(checks, 'createdAt')
    .filter(({ id, createdAt }) => stillOpen.includes(id) || dayOf(createdAt) >= since)
    .flatMap((check) => {
      const isOpen = stillOpen.includes(check.id);
      const when = formatMoment(check.createdAt) + (isOpen ? '' : ', since closed');
      return signsOf([check]).map(({ label }) => ({ label, when, isOpen }));
    });
}

/** Returns the overall change across `entries`, unless a finding states it, then the `findings`. */
function describeWeightChanges(entries, findings, unit) {
  if (entries.length < 2) return ['Fewer than two weights in the last twelve months.', ...findings];
  const change = changeBetween(entries[0], entries.at(-1));
  if (change.grams === 0) {
    return [`The same as on ${formatDay(change.from.measuredOn)}.`, ...findings];
  }

  const changeText = describeChange(change, { unit });
  if (findings.some((finding) => finding.includes(changeText))) return findings;
  const direction = change.grams > 0 ? 'Up' : 'Down';
  return [`${direction} ${describePercent(change)}, ${changeText}.`, ...findings];
}

function summariseWeights(cat, weights, { latestWeight, lifeStage, evaluatedOn, matches }, unit) {
  const since = shiftMonths(evaluatedOn, -12);
  const entries = dailyEntries(weights)
    .filter(({ measuredOn }) => measuredOn >= since && measuredOn <= latestWeight?.measuredOn)
    .sort(compareEntries);
  const findings = matches
    .filter(({ item }) => item.topic === 'weight')
    .map(({ reason }) => reason);
  const formatEntry = ({ measuredOn, kg }) => [formatDay(measuredOn), formatWeight(kg, unit)];
  return {
    entries,
    unit,
    range: idealRange(cat, lifeStage),
    latest: latestWeight ? formatEntry(latestWeight).reverse().join(' on ') : 'No weight recorded',
    changeLines: describeWeightChanges(entries, findings, unit),
    recent: entries.slice(-LAST_WEIGHTS).reverse().map(formatEntry),
  };
}

/** What a vet would want to know, in words, for both the screen and the printed page. */
export function prepareVisit({ cat, report, weights, visits, checks, unit }) {
  return {
    name: cat.name,
    preparedOn: formatDay(report.evaluatedOn),
    profile: profileLines(cat, report),
    signs: signLines(checks, report),
    questions: report.open
      .filter(({ urgent }) => !urgent)
      .map(({ item, reason }) => ({ question: item.askVet, reason })),
    weight: summariseWeights(cat, weights, report, unit),
    visits: newestFirst(visits, 'date')
      .slice(0, LAST_VISITS)
      .map(({ id, date, clinicName, reason, notes }) => ({
        id,
        reason,
        notes,
        where: [formatDay(date), clinicName].filter(Boolean).join(', '),
      })),
  };
}
