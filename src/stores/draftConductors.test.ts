import { createSnapshots } from '@/cable-packs/cablePack';
import { createPackReference } from '@/cable-packs/conductorReference';
import { getCalculator } from '@/calculators/registry';

import { createFileRow, createTestPack } from '../../test/packFixtures';
import { refreshReferences, serializeReferences, takeSnapshots } from './draftConductors';
import { convertToDraft, getDraftFingerprint } from './draftValues';

const pack = createTestPack([
  createFileRow(),
  createFileRow({ sizeLabel: '250', sizeSystem: 'kcmil', resistanceOhmPerKm: 0.17 }),
  createFileRow({ sizeLabel: '16', sizeSystem: 'mm2', material: 'Al', resistanceOhmPerKm: 2.3 }),
]);
const snapshots = createSnapshots(pack);

const editRow = (index, changes) => ({
  ...pack,
  conductors: pack.conductors.with(index, { ...pack.conductors[index], ...changes }),
});

/** `currentPack` is undefined for a deleted pack. */
const createSources = (currentPack, savedInputs?) => ({
  savedInputs,
  readSnapshots: () => currentPack && createSnapshots(currentPack),
});

describe.each([
  ['voltage-drop', 'conductor', snapshots[0]],
  ['ev-feeder', 'conductors', snapshots.slice(0, 2)],
  ['cable-sizing', 'conductors', snapshots.slice(0, 2)],
])('in %s', (calculatorId, fieldName, selection) => {
  const { sections } = getCalculator(calculatorId);
  const inputs = { [fieldName]: selection };
  const draft = convertToDraft(sections, inputs, '.');
  const editedPack = editRow(0, { resistanceOhmPerKm: 1.7 });
  const takeValue = (sources) => takeSnapshots(sections, draft, sources).formValues[fieldName];
  const isOutdated = (sources) =>
    getDraftFingerprint(sections, refreshReferences(sections, draft, sources)) !==
    getDraftFingerprint(sections, draft);

  test('a draft gives the snapshots that it was made from', () => {
    expect(takeValue(createSources(pack))).toEqual(selection);
  });

  test('a draft follows an edited row', () => {
    expect([takeValue(createSources(editedPack))].flat()[0].resistanceOhmPerKm).toBe(1.7);
  });

  test('an edited row outdates the result of a draft', () => {
    expect(isOutdated(createSources(editedPack))).toBe(true);
  });

  test('a renamed pack outdates the result of a draft', () => {
    expect(isOutdated(createSources({ ...pack, name: 'Renamed' }))).toBe(true);
  });

  test('an edit to a row that is not selected leaves the result current', () => {
    expect(isOutdated(createSources(editRow(2, { ampacityA: 60 })))).toBe(false);
  });

  test('a draft whose pack was deleted is broken', () => {
    const { brokenFieldNames } = takeSnapshots(sections, draft, createSources(undefined));
    expect(brokenFieldNames).toEqual([fieldName]);
  });

  test.each([
    ['edited', editedPack],
    ['deleted', undefined],
  ])('a record keeps its snapshots after its pack is %s', (_change, currentPack) => {
    expect(takeValue(createSources(currentPack, inputs))).toEqual(selection);
  });

  test('a record does not count as edited after its pack is', () => {
    expect(isOutdated(createSources(editedPack, inputs))).toBe(false);
  });
});

test('a comparison that lost one row is not calculated with the rest', () => {
  const { sections } = getCalculator('ev-feeder');
  const draft = convertToDraft(sections, { conductors: snapshots }, '.');
  const sources = createSources({ ...pack, conductors: pack.conductors.slice(1) });
  expect(takeSnapshots(sections, draft, sources).formValues.conductors).toEqual([]);
});

test('a record can compare a saved row with a current one', () => {
  const { sections } = getCalculator('ev-feeder');
  const draft = convertToDraft(sections, { conductors: snapshots.slice(0, 2) }, '.');
  const conductors = pack.conductors.map((row) => ({ ...row, ampacityA: 99 }));
  const sources = createSources({ ...pack, conductors }, { conductors: [snapshots[0]] });
  const { formValues } = takeSnapshots(sections, draft, sources);
  expect(formValues.conductors.map(({ ampacityA }) => ampacityA)).toEqual([55, 99]);
});

describe('a pack selection', () => {
  const { sections } = getCalculator('cable-sizing');
  const copperRows = snapshots.slice(0, 2);
  const reference = createPackReference(pack.id, { material: 'Cu', size: 'all' }, copperRows);
  const draft = {
    ...convertToDraft(sections, {}, '.'),
    conductors: serializeReferences([reference]),
  };

  test('gains a row that comes to match its filter', () => {
    const sources = createSources(editRow(2, { material: 'Cu' }));
    expect(takeSnapshots(sections, draft, sources).formValues.conductors).toHaveLength(3);
  });

  test('has the fingerprint of the record saved from it, whose filter is narrower', () => {
    const recordDraft = convertToDraft(sections, { conductors: copperRows }, '.');
    expect(getDraftFingerprint(sections, draft)).toBe(getDraftFingerprint(sections, recordDraft));
  });

  test('of 5,000 rows stays short in the draft', () => {
    const conductors = Array(5000).fill(snapshots[0]);
    expect(convertToDraft(sections, { conductors }, '.').conductors.length).toBeLessThan(200);
  });
});
