import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { HOUR, householdsDuringSuite, syncInTurn } from '../../support/store/household.js';

const inHours = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
const bookedOn = ({ hardware }) => [...hardware.alerts.values()].map(({ dueAt }) => dueAt);

describe('each phone books its own alerts', () => {
  const { twoPhones } = householdsDuringSuite();

  async function withOneOff() {
    const phones = await twoPhones();
    const reminder = await phones.a.add('reminder', {
      catId: phones.catId,
      repeat: 'none',
      dueAt: inHours(1),
    });
    await syncInTurn(phones.a, phones.b);
    return { ...phones, reminder };
  }

  test('a moved reminder has one alert, at the new time, after two restarts', async () => {
    const { a, b, reminder } = await withOneOff();
    const { dueAt } = await a.edit('reminder', reminder, { dueAt: inHours(3) });
    await a.settle();
    await a.restart();
    await a.settle();
    await a.restart();
    await syncInTurn(a, b);
    assert.deepEqual([a, b].map(bookedOn), [[dueAt], [dueAt]]);
  });

  test('a reminder deleted on one phone is cancelled on the other', async () => {
    const { a, b, reminder } = await withOneOff();
    assert.deepEqual(bookedOn(b), [reminder.dueAt]);
    await a.actions().remove('reminder', reminder.id);
    await syncInTurn(a, b);
    assert.deepEqual([a, b].map(bookedOn), [[], []]);
  });

  test('an alert that the system is late in showing is left to show', async () => {
    const { a, reminder } = await withOneOff();
    a.hardware.clockSkew = 1.5 * HOUR;
    await a.actions().allowAlerts();
    assert.deepEqual(bookedOn(a), [reminder.dueAt]);
  });

  test('with permission refused nothing is booked, until it is granted', async () => {
    const { a, catId } = await twoPhones();
    a.hardware.permission = 'denied';
    await a.add('reminder', { catId });
    await a.settle();
    assert.deepEqual([a.state().alertPermission, bookedOn(a)], ['denied', []]);
    a.hardware.permission = 'granted';
    await a.actions().allowAlerts();
    assert.equal(new Set(bookedOn(a)).size, 26);
  });
});
