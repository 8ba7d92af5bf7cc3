import { writeAppState } from '@/storage/appStateRepository';
import { deleteCablePack, saveCablePack } from '@/storage/cablePackRepository';
import { deleteCalculation, saveCalculation } from '@/storage/calculationRepository';
import { prepareDatabase } from '@/storage/prepareDatabase';
import { deleteProject } from '@/storage/projectRepository';

import { openMemoryDatabase } from '../../dev/database/openMemoryDatabase';
import { createConductor } from '../../test/cableFixtures';
import { calculateResult } from '../../test/calculate';
import { readStoredStack, writeStoredStack } from './storedStack';

const HOME = { name: 'Home' };
const TIME = new Date(2027, 0, 11);

const createReportRoute = (source) => ({ name: 'ReportPreview', params: { source } });

const ROUTES = {
  settings: { name: 'Settings' },
  savedWork: { name: 'SavedWork' },
  cablePacks: { name: 'CablePacks' },
  calculator: { name: 'Calculator', params: { calculatorId: 'voltage-drop' } },
  record: { name: 'SavedCalculation', params: { recordId: 'record-1' } },
  project: { name: 'Project', params: { projectId: 'project-1' } },
  pack: { name: 'CablePackEditor', params: { packId: 'pack-1' } },
  newPack: { name: 'CablePackEditor', params: {} },
  recordReport: createReportRoute({ type: 'record', recordId: 'record-1' }),
  projectReport: createReportRoute({ type: 'project', projectId: 'project-1' }),
  inputsReport: createReportRoute({
    type: 'inputs',
    calculatorId: 'ev-feeder',
    formValues: { voltage: '240', conductors: [createConductor()] },
  }),
};

let database;
beforeEach(async () => {
  database = await openMemoryDatabase();
  prepareDatabase(database);
  const inputs = { voltage: '480', current: '100', powerFactor: '0.9' };
  const request = {
    id: 'record-1',
    calculatorId: 'three-phase-power',
    result: calculateResult('three-phase-power', inputs),
    title: 'Bay 3',
    project: { type: 'new', id: 'project-1', name: 'Depot' },
    isFavorite: false,
  };
  saveCalculation(database, request, TIME);
  saveCablePack(database, { id: 'pack-1', name: 'Site', sourceNote: '', conductors: [] }, TIME);
});

test('a fresh install opens Home', () => {
  expect(readStoredStack(database)).toEqual([HOME]);
});

test.each(Object.keys(ROUTES))('the %s route is restored', (routeName) => {
  writeStoredStack(database, [HOME, ROUTES[routeName]]);
  expect(readStoredStack(database)).toEqual([HOME, ROUTES[routeName]]);
});

test.each([
  ['record', deleteCalculation, 'record-1'],
  ['recordReport', deleteCalculation, 'record-1'],
  ['project', deleteProject, 'project-1'],
  ['projectReport', deleteProject, 'project-1'],
  ['pack', deleteCablePack, 'pack-1'],
])('the %s route opens Home once its subject is deleted', (routeName, deleteEntity, id) => {
  writeStoredStack(database, [HOME, ROUTES.savedWork, ROUTES[routeName]]);
  deleteEntity(database, id);
  expect(readStoredStack(database)).toEqual([HOME]);
});

test.each([
  ['is not a list', { name: 'Settings' }],
  ['is empty', []],
  ['does not start at Home', [ROUTES.settings]],
  ['names an unknown screen', [HOME, { name: 'Removed' }]],
  ['lacks parameters', [HOME, { name: 'Calculator' }]],
  ['names an unknown calculator', [HOME, { name: 'Calculator', params: { calculatorId: 'x' } }]],
  [
    'has unreadable report inputs',
    [HOME, createReportRoute({ type: 'inputs', calculatorId: 'ev-feeder', formValues: '{' })],
  ],
])('a stored stack that %s opens Home', (_description, storedValue) => {
  writeAppState(database, 'navigationStack', storedValue);
  expect(readStoredStack(database)).toEqual([HOME]);
});
