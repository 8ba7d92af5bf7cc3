import { saveCalculation } from './calculationRepository';
import { prepareDatabase } from './prepareDatabase';
import { createProject } from './projectRepository';

import { openMemoryDatabase } from '../../dev/database/openMemoryDatabase';
import { calculateResult } from '../../test/calculate';
import {
  createCalculation,
  createReportContext,
  createUserConductor,
  extractText,
} from '../../test/reportFixtures';
import { buildReport } from './buildReport';

const SAVE_TIME = new Date(2026, 11, 3);
const PROJECT_SOURCE = { type: 'project', projectId: 'project-1' };
const POWER_RESULT = calculateResult('three-phase-power', {
  voltage: '480',
  current: '100',
  powerFactor: '0.9',
});

let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
  prepareDatabase(database);
  createProject(database, 'project-1', { name: 'Riverside plant', notes: '' }, SAVE_TIME);
});

afterEach(() => jest.restoreAllMocks());

function saveRecord(title, overrides = {}) {
  const request = {
    id: title,
    title,
    calculatorId: 'three-phase-power',
    result: POWER_RESULT,
    project: { type: 'existing', id: 'project-1' },
    isFavorite: false,
  };
  saveCalculation(database, { ...request, ...overrides }, SAVE_TIME);
}

function buildTestReport(source, options = {}) {
  return buildReport(source, {
    ...createReportContext(),
    database,
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
}

async function buildReportText(source) {
  return extractText((await buildTestReport(source)).html);
}

describe('inputs', () => {
  const source = {
    type: 'inputs',
    calculatorId: 'three-phase-power',
    formValues: POWER_RESULT.formValues,
  };

  test.each([
    [undefined, 'Three-phase power'],
    ['  ', 'Three-phase power'],
    [' Pump 2 ', 'Pump 2'],
  ])('the custom title %j gives the title %j', async (customTitle, title) => {
    expect(await buildTestReport(source, { customTitle })).toMatchObject({
      title,
      isTitleEditable: true,
    });
  });

  test('inputs that equal those of another record do not take its title', async () => {
    saveRecord('Pump');
    expect(await buildTestReport(source)).toMatchObject({
      title: 'Three-phase power',
      isTitleEditable: true,
    });
  });

  test('the unchanged inputs of a record take its title and project', async () => {
    saveRecord('Pump');
    expect(await buildReportText({ ...source, recordId: 'Pump' })).toContain(
      'Pump Three-phase power Project: Riverside plant Saved 3 December 2026',
    );
  });

  test('edited inputs do not pass for the record that they started from', async () => {
    saveRecord('Pump');
    const formValues = { ...source.formValues, current: '200' };
    const text = await buildReportText({ ...source, formValues, recordId: 'Pump' });
    expect(text).toContain('149.6 kW');
    expect(text).not.toMatch(/Pump|Riverside/);
  });

  describe('with a conductor from a pack that no longer exists', () => {
    const { result } = createCalculation('voltage-drop', {
      formValues: { conductor: createUserConductor() },
    });
    const cableSource = { ...source, calculatorId: 'voltage-drop', formValues: result.formValues };

    test('the pack is marked as deleted', async () => {
      expect(await buildReportText(cableSource)).toContain('Pack deleted');
    });

    test('the inputs still match their record', async () => {
      saveRecord('Bay 3', { calculatorId: 'voltage-drop', result });
      const text = await buildReportText({ ...cableSource, recordId: 'Bay 3' });
      expect(text).toMatch(/Project: Riverside plant.*Pack deleted/);
    });
  });
});

describe.each([
  ['unreadable', `UPDATE calculation_contents SET inputs = '{'`, 'cannot be read'],
  ['unknownCalculator', `UPDATE calculations SET calculator_id = 'arc-flash'`, 'does not have'],
  [
    'invalidInputs',
    `UPDATE calculation_contents SET inputs = json_set(inputs, '$.powerFactor', '1.2')`,
    'no longer valid',
  ],
])('a record with the problem %s', (status, sql, expectedReason) => {
  beforeEach(() => {
    saveRecord('Pump');
    database.execute(sql);
    saveRecord('Fan');
  });

  test('has no report of its own', async () => {
    expect(await buildTestReport({ type: 'record', recordId: 'Pump' })).toEqual({ status });
  });

  test('is named in the report of its project', async () => {
    expect(await buildReportText(PROJECT_SOURCE)).toMatch(
      new RegExp(`1\\. Pump [^.]*${expectedReason}.* 2\\. Fan`),
    );
  });
});

test('a record whose result has changed shows both values', async () => {
  const result = {
    ...POWER_RESULT,
    outputs: { activePowerKw: 70 },
    headline: { ...POWER_RESULT.headline, value: { value: 70, unit: 'kW' } },
  };
  saveRecord('Pump', { result });
  expect(await buildReportText({ type: 'record', recordId: 'Pump' })).toContain(
    'The saved result was 70 kW. Active power 74.82 kW',
  );
});

test.each([
  [{ type: 'record', recordId: 'deleted' }, 'missing'],
  [{ type: 'project', projectId: 'deleted' }, 'missing'],
  [PROJECT_SOURCE, 'empty'],
])('the source %j is %s', async (source, status) => {
  expect(await buildTestReport(source)).toEqual({ status });
});

test('a project of 501 calculations is refused', async () => {
  for (let index = 0; index < 501; index += 1) saveRecord(`Pump ${index}`);
  expect(await buildTestReport(PROJECT_SOURCE)).toEqual({ status: 'tooLarge' });
});

describe('a project whose records each outlast a time slice', () => {
  beforeEach(() => {
    for (const title of ['Pump', 'Fan', 'Crane']) saveRecord(title);
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 100));
  });

  test('reports progress before each record', async () => {
    const onProgress = jest.fn();
    await buildTestReport(PROJECT_SOURCE, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual(
      [0, 1, 2].map((completedCount) => ({ completedCount, totalCount: 3 })),
    );
  });

  test('lets other tasks run between records', async () => {
    const events = [];
    setTimeout(() => events.push('other task'));
    await buildTestReport(PROJECT_SOURCE, { onProgress: () => events.push('progress') });
    expect(events).toEqual(['progress', 'other task', 'progress', 'progress']);
  });

  test('stops when it is aborted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(buildTestReport(PROJECT_SOURCE, options)).rejects.toThrow('aborted');
  });
});
