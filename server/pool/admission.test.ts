import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createAdmission } from './admission';

test('admits exactly what fits beside the requests still in progress', () => {
  const CAPACITY = 10;
  const step = fc.record({ who: fc.nat(5), amount: fc.option(fc.integer({ min: 1, max: 6 })) });
  const property = fc.property(fc.array(step, { size: 'medium' }), (steps) => {
    const admit = createAdmission(CAPACITY);
    const requests = Array.from({ length: 6 }, () => ({ controller: new AbortController(), held: 0 }));
    for (const { who, amount } of steps) {
      const request = requests[who];
      const { signal } = request.controller;
      if (amount === null) {
        request.controller.abort();
        request.held = 0;
        continue;
      }
      const fits = !signal.aborted && requests.reduce((sum, { held }) => sum + held, amount) <= CAPACITY;
      assert.equal(admit(signal, amount), fits);
      if (fits) request.held += amount;
    }
  });
  fc.assert(property, { seed: 1 });
});
