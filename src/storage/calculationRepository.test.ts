import { getCalculator } from '@/calculators/registry';
import { recalculateRecord } from '@/calculators/savedCalculation';

import { createSnapshots } from '@/cable-packs/cablePack';

import { SAMPLE_PACK } from '../../dev/samples/sampleCalculations';
import { calculateResult } from '../../test/calculate';
import {
  ALL_ROWS,
  CT_INPUTS,
  listTitles,
  openPreparedDatabase,
  POWER_INPUTS,
  SAVE_TIME,
  saveRecord,
} from '../../test/savedWork';
import { deleteCablePack, saveCablePack } from './cablePackRepository';
import {
  countCalculationsUsingPack,
  deleteCalculation,
  duplicateCalculation,
  findCalculation,
  findTitleWithInputs,
  listProjectCalculationIds,
  readLastProjectId,
  restoreCalculation,
} from './calculationRepository';
import { listCalculations } from './calculationSummaries';
import { deleteProject, findProject, listProjects } from './projectRepository';

const LATER_TIME = new Date(2027, 1, 1);
const [SNAPSHOT] = createSnapshots(SAMPLE_PACK);

let database;
beforeEach(async () => {
  database = await openPreparedDatabase();
});

function saveCableRecord(title, calculatorId, conductors) {
  const inputs = { ...getCalculator(calculatorId).exampleValues, conductors };
  saveRecord(database, { title, calculatorId, inputs });
}

describe('a saved record', () => {
  test('keeps its inputs with their units, and its unrounded outputs', () => {
    saveRecord(database, {
      title: 'Pump',
      inputs: { ...POWER_INPUTS, voltage: '0.48', voltageUnit: 'kV' },
    });
    const record = findCalculation(database, 'Pump');
    expect(record.inputs).toMatchObject({ voltage: '0.48', voltageUnit: 'kV', current: '100' });
    expect(record.outputs.activePowerKw).toBeCloseTo(74.8246, 4);
  });

  test('keeps its creation time and moves to the top when it is updated', () => {
    saveRecord(database, { title: 'First' });
    saveRecord(database, { title: 'Second' });
    saveRecord(database, { title: 'First', time: LATER_TIME });
    expect(listTitles(database)).toEqual(['First', 'Second']);
    expect(findCalculation(database, 'First')).toMatchObject({
      createdAt: SAVE_TIME,
      updatedAt: LATER_TIME,
    });
  });

  test('is recognized by its inputs', () => {
    saveRecord(database, { title: 'Pump' });
    const findTitle = (inputs) =>
      findTitleWithInputs(
        database,
        'three-phase-power',
        calculateResult('three-phase-power', inputs).formValues,
      );
    expect(findTitle({ ...POWER_INPUTS, powerFactor: '0,9' })).toBe('Pump');
    expect(findTitle({ ...POWER_INPUTS, current: '101' })).toBeUndefined();
  });

  test('does not count a safety note that holds for any input as a warning', () => {
    saveRecord(database, { title: 'CT', calculatorId: 'ct-ratio', inputs: CT_INPUTS });
    expect(findCalculation(database, 'CT')).toMatchObject({
      warningCount: 0,
      warnings: [{ code: 'ctOpenSecondary' }],
    });
  });

  test('counts a failed check once, and not again for the warning that explains it', () => {
    const inputs = { ...getCalculator('pv-string').exampleValues, moduleCount: '24' };
    saveRecord(database, { title: 'Roof', calculatorId: 'pv-string', inputs });
    expect(findCalculation(database, 'Roof')).toMatchObject({
      failedCheckCount: 1,
      warningCount: 0,
      warnings: [{ code: 'coldVoltageExceeded' }],
    });
  });

  test('outlives the record that it was duplicated from', () => {
    saveRecord(database, { title: 'Pump' });
    duplicateCalculation(database, 'Pump', { id: 'copy', title: 'Spare' }, LATER_TIME);
    deleteCalculation(database, 'Pump');
    expect(listTitles(database, '74.82')).toEqual(['Spare']);
  });
});

describe('conductor snapshots', () => {
  const otherSnapshot = { ...SNAPSHOT, id: 'other-row', packId: 'other-pack', packName: 'Other' };

  test('come back unchanged, in order, from several packs', () => {
    const conductors = [SNAPSHOT, otherSnapshot, { ...SNAPSHOT, id: 'last', ampacityA: null }];
    saveCableRecord('EV', 'ev-feeder', conductors);
    expect(findCalculation(database, 'EV').inputs.conductors).toEqual(conductors);
  });

  test('count once for each pack that a record uses', () => {
    saveCableRecord('EV 1', 'ev-feeder', [...createSnapshots(SAMPLE_PACK), otherSnapshot]);
    saveCableRecord('EV 2', 'ev-feeder', [SNAPSHOT]);
    expect(countCalculationsUsingPack(database, SAMPLE_PACK.id)).toBe(2);
    expect(countCalculationsUsingPack(database, 'other-pack')).toBe(1);
  });

  test('mark the record once their pack is deleted', () => {
    saveCablePack(database, SAMPLE_PACK, SAVE_TIME);
    saveCableRecord('EV', 'ev-feeder', [SNAPSHOT]);
    expect(findCalculation(database, 'EV').deletedPackIds).toEqual([]);
    deleteCablePack(database, SAMPLE_PACK.id);
    expect(findCalculation(database, 'EV').deletedPackIds).toEqual([SAMPLE_PACK.id]);
  });

  test('of a 5,000-row sizing take under 300 bytes a row, even with a long source note', () => {
    const conductors = Array.from({ length: 5000 }, (_row, index) => ({
      ...SNAPSHOT,
      id: String(index).padStart(36, '0'),
      sourceNote: 'Datasheet '.repeat(50),
    }));
    saveCableRecord('Sizing', 'cable-sizing', conductors);
    const [{ size }] = database.query(
      'SELECT length(result || inputs || conductor_options) AS size FROM calculation_contents',
    );
    expect(size).toBeLessThan(5000 * 300);
    expect(recalculateRecord(findCalculation(database, 'Sizing')).status).toBe('unchanged');
  });
});

describe('an unreadable record', () => {
  beforeEach(() => {
    saveRecord(database, { title: 'Damaged' });
    saveRecord(database, { title: 'Intact' });
  });

  test.each([
    ['calculations', 'headline', '{'],
    [
      'calculations',
      'headline',
      '{"label":"a","caption":"b","value":{"value":1,"unit":"furlong"}}',
    ],
    ['calculations', 'updated_at', 'yesterday'],
    ['calculation_contents', 'inputs', '[1]'],
    ['calculation_contents', 'result', '{"outputs":{}}'],
    ['calculation_contents', 'conductor_options', ''],
  ])('with %s.%s = %s leaves the list intact', (table, column, text) => {
    database.run(`UPDATE ${table} SET ${column} = ? WHERE sequence = 1`, [text]);
    expect(findCalculation(database, 'Damaged')).toMatchObject({
      isReadable: false,
      title: 'Damaged',
    });
    expect(listTitles(database)).toEqual(['Intact', 'Damaged']);
  });

  test('can be deleted', () => {
    database.run('DELETE FROM calculation_contents WHERE sequence = 1');
    deleteCalculation(database, 'Damaged');
    expect(listTitles(database)).toEqual(['Intact']);
  });
});

describe('recalculating a record', () => {
  function recalculateWith(changes) {
    saveRecord(database, { title: 'Pump' });
    return recalculateRecord({ ...findCalculation(database, 'Pump'), ...changes }).status;
  }

  test.each([
    ['unchanged', {}],
    ['changed', { outputs: { activePowerKw: 74.83 } }],
    ['changed', { checks: [{ id: 'removedCheck', status: 'fail' }] }],
    ['invalidInputs', { inputs: { ...POWER_INPUTS, powerFactor: '1.2' } }],
    ['unknownCalculator', { calculatorId: 'arc-flash' }],
  ])('is %s for %j', (expectedStatus, changes) => {
    expect(recalculateWith(changes)).toBe(expectedStatus);
  });
});

describe('projects', () => {
  test('list their records in creation order, whichever was updated last', () => {
    saveRecord(database, { title: 'First', projectName: 'Depot' });
    saveRecord(database, { title: 'Second', projectName: 'Depot', time: LATER_TIME });
    saveRecord(database, { title: 'First', projectName: 'Depot', time: new Date(2027, 2, 1) });
    expect(listProjectCalculationIds(database, 'Depot')).toEqual(['First', 'Second']);
  });

  test('count the failed checks of their records', () => {
    // 12 × 49.5 V × 1.126 is 669 V, against a limit of 600 V.
    const inputs = { ...getCalculator('pv-string').exampleValues, moduleCount: '12' };
    saveRecord(database, {
      title: 'Roof',
      calculatorId: 'pv-string',
      inputs,
      projectName: 'Depot',
    });
    saveRecord(database, { title: 'Pump', projectName: 'Depot' });
    expect(findProject(database, 'Depot')).toMatchObject({
      calculationCount: 2,
      failedCheckCount: 1,
    });
  });

  test('are not created twice for names that differ only in case', () => {
    saveRecord(database, { title: 'First', projectName: 'Añasco' });
    saveRecord(database, { title: 'Second', projectName: 'AÑASCO' });
    expect(listProjects(database, '', ALL_ROWS)).toMatchObject([
      { name: 'Añasco', calculationCount: 2 },
    ]);
  });

  test('are remembered from the last new record, not from an update', () => {
    saveRecord(database, { title: 'Old', projectName: 'Depot' });
    saveRecord(database, { title: 'New', projectName: 'Plant' });
    saveRecord(database, { title: 'Old', projectName: 'Depot' });
    expect(readLastProjectId(database)).toBe('Plant');
  });

  test('that were deleted before an Undo leave the restored record unassigned', () => {
    saveRecord(database, { title: 'Pump', projectName: 'Depot' });
    const deletedRecord = deleteCalculation(database, 'Pump');
    deleteProject(database, 'Depot');
    restoreCalculation(database, deletedRecord);
    expect(findCalculation(database, 'Pump').project).toBeNull();
  });
});

test.each(['', 'pump'])('pages of the query "%s" neither repeat nor skip a record', (query) => {
  for (const index of [1, 2, 3]) saveRecord(database, { title: `Pump ${index}` });
  for (const index of [1, 2])
    saveRecord(database, { title: `Fan ${index}`, projectName: 'Pumping' });
  const pages = [0, 2, 4].flatMap((offset) =>
    listCalculations(database, { query, isFavoritesOnly: false }, { offset, limit: 2 }),
  );
  const pumps = ['Pump 3', 'Pump 2', 'Pump 1'];
  const fans = ['Fan 2', 'Fan 1'];
  expect(pages.map(({ title }) => title)).toEqual(
    query ? [...pumps, ...fans] : [...fans, ...pumps],
  );
});
