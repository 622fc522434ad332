import { randomUUID } from 'node:crypto';

import { MIXED_BREED, recordSchemas } from '@forewhisker/schema';

import { dayOf, noonOn, shiftDays } from '../../src/utils/days.js';
import { COATS, onTheScale, portrait, recordCard } from './samplePhotos.js';

const YEAR = 365;
const CLINIC = 'Willow Lane Vets';
// From the range that the UK sets aside for fiction.
const VET_PHONE = '020 7946 0123';

function addPip({ addCat, day, time }) {
  const pip = addCat(COATS.silver, {
    name: 'Pip',
    sex: 'female',
    neutered: 'no',
    birthDate: day(-14 * 7),
    diet: 'wet',
    waterBowls: 2,
    plants: ['spider_plant'],
    createdAt: time(-36),
  });
  pip.weighed([-36, 0.95], [-29, 1.06], [-22, 1.18], [-15, 1.31], [-8, 1.42], [-1, 1.55]);
  pip.visited(
    -33,
    'First kitten check',
    'Bright and playful. Microchip fitted, first wormer given.',
    [recordCard],
  );
  pip.add('reminder', { title: 'Worming treatment', dueAt: time(2), repeat: 'monthly' });
  return pip.record;
}

function addMiso({ addCat, day, time }) {
  const miso = addCat(COATS.ginger, {
    name: 'Miso',
    sex: 'female',
    neutered: 'yes',
    birthDate: day(-3 * YEAR - 20),
    diet: 'dry',
    waterBowls: 1,
    plants: ['lily', 'monstera'],
    createdAt: time(-330),
  });
  miso.weighed(
    [-330, 3.9],
    [-240, 3.95],
    [-150, 3.95],
    [-61, 4],
    [-40, 4.2],
    [-20, 4.4],
    [-1, 4.6],
  );
  miso.visited(
    -330,
    'Yearly check-up',
    'Heart and coat fine. A little tartar on the back teeth, to look at again next year.',
    [onTheScale, recordCard],
  );
  miso.visited(-150, 'Scratching her left ear', 'Ear cleaned. Drops twice a day for a week.', [
    portrait,
  ]);
  miso.add('recommendation', {
    adviceCode: 'dental_care',
    state: 'done',
    score: 17,
    urgent: false,
    createdAt: time(-12),
    closedAt: time(-12),
  });
  miso.add('reminder', {
    title: 'Monthly weigh-in',
    dueAt: time(29, 18),
    repeat: 'monthly',
    adviceCode: 'weight_gain',
  });
  miso.add('reminder', { title: 'Book the yearly check-up', dueAt: time(21), repeat: 'yearly' });
  return miso.record;
}

function addOtto({ addCat, day, time, minutesAgo }) {
  const otto = addCat(COATS.slate, {
    name: 'Otto',
    sex: 'male',
    neutered: 'yes',
    birthDate: day(-14 * YEAR - 30),
    birthDateEstimated: true,
    breedCode: 'british_shorthair',
    diet: 'mixed',
    waterBowls: 2,
    hasFountain: true,
    living: 'both',
    plants: [],
    createdAt: time(-300),
  });
  otto.weighed([-300, 5.6], [-240, 5.55], [-180, 5.45], [-120, 5.35], [-60, 5.2], [-4, 5.05]);
  otto.visited(
    -180,
    'Senior check-up',
    'Blood pressure and blood sample taken. Weigh him at home.',
    [onTheScale],
  );
  otto.add('reminder', {
    title: 'Book the senior check-up',
    dueAt: time(5, 10),
    repeat: 'monthly',
    every: 6,
    adviceCode: 'senior_checks',
  });
  otto.add('urgentCheck', { signs: ['male_straining'], createdAt: minutesAgo(25) });
  return otto.record;
}

function createHousehold(now) {
  const changes = [];
  const photos = [];
  const day = (fromToday) => shiftDays(dayOf(now), fromToday);
  const time = (fromToday, hour = 9) =>
    new Date(noonOn(day(fromToday)).setHours(hour)).toISOString();
  const minutesAgo = (minutes) => new Date(now - minutes * 60_000).toISOString();

  function addRecord(type, fields) {
    const stub = { id: randomUUID(), updatedAt: minutesAgo(0) };
    const record = recordSchemas[type].parse({ ...stub, ...fields });
    changes.push({ op: 'create', type, record });
    return record;
  }

  function addPhoto(parentId, svg) {
    const key = randomUUID();
    photos.push({ key, parentId, svg });
    return key;
  }

  function addCat(coat, profile) {
    const catId = randomUUID();
    const add = (type, fields) => addRecord(type, { catId, ...fields });
    return {
      add,
      record: addRecord('cat', {
        id: catId,
        breedCode: MIXED_BREED,
        hasFountain: false,
        living: 'indoor',
        cleaners: ['mild_soap'],
        photoKey: addPhoto(catId, portrait(coat)),
        vetPhone: VET_PHONE,
        ...profile,
      }),
      weighed(...entries) {
        for (const [fromToday, kg] of entries) {
          add('weight', { kg, measuredOn: day(fromToday), createdAt: time(fromToday) });
        }
      },
      visited(fromToday, reason, notes, drawings) {
        const id = randomUUID();
        const photoKeys = drawings.map((draw) => addPhoto(id, draw(coat)));
        add('visit', { id, date: day(fromToday), clinicName: CLINIC, reason, notes, photoKeys });
      },
    };
  }

  return { changes, photos, addCat, day, time, minutesAgo };
}

/**
 * A kitten, an adult and a senior, dated from `now`: the cats' records by name, the `changes` to
 * push, and the `photos` (`{ key, parentId, svg }`) to upload after them.
 */
export function buildSampleCats(now = Date.now()) {
  const household = createHousehold(new Date(now).getTime());
  const cats = { pip: addPip(household), miso: addMiso(household), otto: addOtto(household) };
  return { cats, changes: household.changes, photos: household.photos };
}
