import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildReport } from '../../../src/advice/buildReport.js';
import cases from '../../fixtures/report-cases.json' with { type: 'json' };
import { inZone, ZONES } from '../../support/properties.js';
import { active } from '../../support/reports.js';

for (const { name, expect, ...input } of cases) {
  test(name, () => {
    for (const zone of ZONES) {
      const report = inZone(zone, () => buildReport(input));
      const codes = active(report).map(({ adviceCode }) => adviceCode);
      const found = {
        lifeStage: report.lifeStage,
        first: codes[0],
        open: report.open.map(({ adviceCode }) => adviceCode),
        has: expect.has?.filter((code) => codes.includes(code)),
        lacks: expect.lacks?.filter((code) => !codes.includes(code)),
      };
      for (const key of Object.keys(expect))
        assert.deepEqual(found[key], expect[key], `${key} in ${zone}`);
    }
  });
}
