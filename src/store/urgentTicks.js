import pLimit from 'p-limit';

import { NO_TICKS } from './state.js';

/**
 * The signs ticked on one visit to the urgent check. A tick shows at once and needs no account,
 * cat or storage. For a known cat each tick is also saved as a check of its own, so a saved check
 * is never edited and taking back a slip deletes only that one.
 */
export function createUrgentTicks(store, device) {
  const turns = pLimit(1);
  let saved = new Map();

  async function record({ catId, ticks }, checks) {
    const { actions } = store.getState();
    for (const [sign, check] of checks) {
      if (check.catId === catId && ticks.some((tick) => tick.sign === sign)) continue;
      await actions.remove('urgentCheck', check.id);
      checks.delete(sign);
    }
    for (const { sign, createdAt } of catId ? ticks.filter((tick) => !checks.has(tick.sign)) : []) {
      const fields = { catId, signs: [sign], createdAt };
      const [check] = await actions.save({ type: 'urgentCheck', fields });
      checks.set(sign, check);
    }
  }

  function update(changes) {
    const urgent = { ...store.getState().urgent, ...changes };
    store.setState({ urgent });
    return turns(record, urgent, saved);
  }

  return {
    /** Starts a new visit. What earlier visits saved stays saved. */
    reset(catId) {
      saved = new Map();
      store.setState({ urgent: { ...NO_TICKS, catId } });
    },

    toggle(sign) {
      const { ticks } = store.getState().urgent;
      const others = ticks.filter((tick) => tick.sign !== sign);
      const tick = { sign, createdAt: new Date(device.now()).toISOString() };
      return update({ ticks: others.length < ticks.length ? others : [...ticks, tick] });
    },

    chooseCat: (catId) => update({ catId }),
  };
}
