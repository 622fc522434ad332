import assert from 'node:assert/strict';
import { test } from 'node:test';
import SearchableMap from 'minisearch/SearchableMap';
import plants from '../../../src/advice/content/plants.json' with { type: 'json' };

test('the index is built once, and not before it is needed', async (t) => {
  const { mock } = t.mock.method(SearchableMap, 'from');
  const { findPlants, preparePlantSearch } = await import('../../../src/advice/find.js');
  findPlants('');
  assert.equal(mock.callCount(), 0);

  preparePlantSearch();
  const built = mock.callCount();
  findPlants('lily');
  assert.ok(built > 0);
  assert.equal(mock.callCount(), built);
});

test('each distinctive name belongs to harmless plants only', () => {
  for (const distinctive of plants.distinctiveNames) {
    const owners = plants.items.filter((row) =>
      [row.name, row.botanicalName, ...row.otherNames].some(
        (name) => name.toLowerCase() === distinctive,
      ),
    );
    assert.deepEqual([...new Set(owners.map((row) => row.adviceCode))], [null], distinctive);
  }
});

test('only true lilies and daylilies raise the kidney warning', () => {
  const rows = plants.items.filter((row) => row.adviceCode === 'plant_lily');
  assert.deepEqual(
    rows.map((row) => row.botanicalName),
    ['Lilium', 'Hemerocallis'],
  );
});
