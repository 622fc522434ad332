import { randomUUID } from 'node:crypto';

import { CHILD_TYPES, recordSchemas } from '@forewhisker/schema';

/** A timestamp this many minutes into the day on which the sample records were made. */
export const atMinute = (minute) => new Date(Date.UTC(2026, 2, 10, 0, minute)).toISOString();

const createdAt = atMinute(0);

const USUAL = {
  cat: {
    name: 'Miso',
    sex: 'female',
    neutered: 'yes',
    birthDate: '2023-03-10',
    breedCode: 'mixed',
    diet: 'dry',
    waterBowls: 1,
    hasFountain: false,
    living: 'indoor',
    plants: ['lily', 'monstera'],
    cleaners: [],
    createdAt,
  },
  weight: { kg: 4.2, measuredOn: '2026-03-10', createdAt },
  recommendation: {
    adviceCode: 'hydration_dry',
    state: 'dismissed',
    score: 40,
    urgent: false,
    createdAt,
    closedAt: createdAt,
  },
  visit: {
    date: '2026-03-10',
    clinicName: 'Riverside Vets',
    reason: 'Yearly check',
    notes: 'Teeth look fine.',
    photoKeys: [],
  },
  reminder: { title: 'Worming', dueAt: atMinute(600), repeat: 'monthly' },
  urgentCheck: { signs: ['male_straining'], createdAt },
};

/** A valid `create` change with a new id. A child needs a `catId` among its fields. */
export function create(type, fields) {
  const record = { id: randomUUID(), updatedAt: createdAt, ...USUAL[type], ...fields };
  return { op: 'create', type, record: recordSchemas[type].parse(record) };
}

export const childOf = (cat, type, fields) => create(type, { catId: cat.record.id, ...fields });

/** A cat, then one child of each type. */
export function household() {
  const cat = create('cat');
  return [cat, ...CHILD_TYPES.map((type) => childOf(cat, type))];
}

/** An edit made at the given minute. Its fields are not checked. */
export const edit = ({ type, record }, minute, fields) => ({
  op: 'update',
  type,
  record: { ...record, updatedAt: atMinute(minute), ...fields },
});

export const remove = ({ type, record: { id } }, minute = 1) => ({
  op: 'delete',
  type,
  record: { id, updatedAt: atMinute(minute) },
});

export const times = (length, make) => Array.from({ length }, (_, index) => make(index));
