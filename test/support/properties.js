import * as fc from 'fast-check';

import { shiftDays } from '../../src/utils/days.js';

/** Checks a property with a fixed seed, so that a run repeats exactly. */
export function forAll(arbitraries, check, numRuns = 300) {
  fc.assert(fc.property(...arbitraries, check), { seed: 20270107, numRuns });
}

export const daysAround = (day, min, max) =>
  fc.integer({ min, max }).map((days) => shiftDays(day, days));

export const ZONES = ['America/Los_Angeles', 'Pacific/Auckland', 'Europe/Berlin', 'UTC'];

/** Runs `work` as a phone in that time zone would. */
export function inZone(zone, work) {
  const usual = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = zone;
  try {
    return work();
  } finally {
    process.env.TZ = usual;
  }
}
