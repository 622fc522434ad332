import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { LIMITS } from '@forewhisker/schema';

import { create, times } from '../../support/server/records.js';
import { householdsDuringSuite, syncInTurn } from '../../support/store/household.js';

describe('the phone’s own copy', () => {
  const { twoPhones } = householdsDuringSuite();

  async function offlinePhone() {
    const phones = await twoPhones();
    phones.a.setOffline(true);
    return phones;
  }

  test('a record that breaks the schema is refused, and nothing is written', async () => {
    const { a, cat } = await offlinePhone();
    const before = new Map(a.hardware.values);
    await assert.rejects(a.edit('cat', cat, { waterBowls: 11 }), /from 0 to 10/);
    assert.deepEqual(a.hardware.values, before);
  });

  test('when storage fills up midway, the save fails whole and can be tried again', async () => {
    const { a, catId } = await offlinePhone();
    const edits = ['visit', 'weight'].map((type) => ({
      type,
      fields: create(type, { catId }).record,
    }));
    a.roomLeft = 1;
    await assert.rejects(a.actions().save(...edits), /did not save/);
    a.roomLeft = Infinity;
    await a.restart();
    assert.equal(a.records().size, 1);
    await a.actions().save(...edits);
    assert.equal(a.records().size, 3);
  });

  test('an edit to something deleted, or for a deleted cat, is refused', async () => {
    const { a, cat, catId } = await offlinePhone();
    await a.actions().remove('cat', catId);
    await assert.rejects(a.edit('cat', cat, { name: 'Mochi' }), /has been deleted/);
    await assert.rejects(a.add('weight', { catId }), /has been deleted/);
  });

  test('the account’s limits hold before the server is asked', async () => {
    const { a, cat, catId } = await offlinePhone();
    await a.actions().save(...times(LIMITS.cats - 1, () => ({ type: 'cat', fields: cat })));
    await assert.rejects(a.add('cat'), /at most 100 cats/);
    const weight = { type: 'weight', fields: create('weight', { catId }).record };
    await a.actions().save(...times(LIMITS.records - LIMITS.cats, () => weight));
    await assert.rejects(a.actions().save(weight), /account is full/);
  });

  for (const [name, text] of [
    ['damaged', '{"format":1,"val'],
    ['invalid', '{"format":1,"value":{"type":"weight","record":{"kg":"heavy"}}}'],
    ['newer', '{"format":2,"value":{}}'],
  ]) {
    test(`a ${name} record stops nothing, is never overwritten, and returns from the server`, async () => {
      const { a, catId } = await twoPhones();
      const weight = await a.add('weight', { catId });
      await syncInTurn(a);
      const key = [...a.hardware.values.keys()].find((one) => one.endsWith(weight.id));
      a.hardware.values.set(key, text);
      a.setOffline(true);
      await a.restart();
      assert.deepEqual([a.records().size, a.state().unreadableCount], [1, 1]);

      await syncInTurn(a);
      await a.edit('weight', weight, { kg: 5 });
      await a.restart();
      assert.deepEqual([a.list('weight')[0].kg, a.state().unreadableCount], [5, 0]);
      assert.equal(a.hardware.values.get(key), text);
    });
  }

  test('each urgent tick is a check of its own, which moves with the choice of cat', async () => {
    const { a, catId } = await offlinePhone();
    const other = await a.add('cat');
    const { urgentTicks } = a.store;
    const checks = () => a.list('urgentCheck').map((check) => [check.catId, ...check.signs]);

    await urgentTicks.toggle('eye');
    assert.deepEqual(checks(), []);
    await Promise.all([urgentTicks.chooseCat(catId), urgentTicks.toggle('pain')]);
    assert.deepEqual(checks(), [
      [catId, 'eye'],
      [catId, 'pain'],
    ]);
    await Promise.all([urgentTicks.toggle('eye'), urgentTicks.chooseCat(other.id)]);
    urgentTicks.reset();
    assert.deepEqual(checks(), [[other.id, 'pain']]);
  });
});
