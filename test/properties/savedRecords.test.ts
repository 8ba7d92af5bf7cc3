import * as fc from 'fast-check';

import { runCalculator } from '@/calculators';
import { CALCULATORS } from '@/calculators/registry';
import { recalculateRecord } from '@/calculators/savedCalculation';
import { findCalculation } from '@/storage/calculationRepository';

import { DOT_SEPARATORS } from '../calculate';
import { openPreparedDatabase, saveRecord } from '../savedWork';
import { createFormArbitrary } from './formArbitrary';

test.each(CALCULATORS)(
  'any result of $id reopens unchanged after it is saved',
  async (definition) => {
    const database = await openPreparedDatabase();
    const formArbitrary = createFormArbitrary(definition, { spread: 'typical', ...DOT_SEPARATORS });

    fc.assert(
      fc.property(formArbitrary, (inputs) => {
        fc.pre(runCalculator(definition.id, inputs, DOT_SEPARATORS).ok);
        saveRecord(database, { title: 'Record', calculatorId: definition.id, inputs });
        expect(recalculateRecord(findCalculation(database, 'Record')).status).toBe('unchanged');
      }),
      { seed: 1, numRuns: 25 },
    );
  },
);
