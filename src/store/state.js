import { dayOf } from '../utils/days.js';

export const DEFAULT_PREFERENCES = { weightUnit: 'kg', crashReports: false };

export const NO_TICKS = { catId: undefined, ticks: [] };

/** The part of the state that belongs to an account, as it is with nobody signed in. */
export const SIGNED_OUT = {
  account: null,
  /** What the signed-in owner can do; see actions.js. */
  actions: null,
  preferences: DEFAULT_PREFERENCES,
  /** Read through selectors.js. */
  lists: {},
  outbox: [],
  /** `{ refusal }` for each photo key that has not been uploaded. */
  uploads: {},
  unreadableCount: 0,
  /** Whether this phone has heard from the server which cats the account has. */
  hasPulled: false,
  syncedAt: null,
  syncFailure: null,
  alertPermission: 'undetermined',
  /** The urgent check under way; see urgentTicks.js. */
  urgent: NO_TICKS,
};

export function clockState(now) {
  return { now, today: dayOf(now) };
}

export function initialState(now) {
  return {
    ...SIGNED_OUT,
    ...clockState(now),
    /** 'opening', 'open' or 'failed'. */
    phase: 'opening',
    offline: false,
    /** How the last sign-in began or ended: 'signedIn', 'signedOut', 'expired' or 'deleted'. */
    lastEvent: null,
  };
}
