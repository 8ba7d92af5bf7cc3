import { EXAMPLE_PACK } from '@/cable-packs/examplePack';
import { createPackDraft } from '@/cable-packs/packDraft';

import { openMemoryDatabase } from '../../dev/database/openMemoryDatabase';
import { createFileRow, createTestPack } from '../../test/packFixtures';
import {
  deleteCablePack,
  findCablePack,
  listCablePacks,
  listDeletedPackIds,
  saveCablePack,
} from './cablePackRepository';
import { readPackDraft, writePackDraft } from './packDraftRepository';
import { prepareDatabase } from './prepareDatabase';

const TIME = new Date(2027, 0, 11);
const pack = createTestPack(
  Array.from({ length: 250 }, (_row, index) => createFileRow({ ampacityA: 250 - index })),
);
let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
  prepareDatabase(database);
  saveCablePack(database, pack, TIME);
});

test('a pack is read back with its rows in order', () => {
  expect(findCablePack(database, pack.id)).toEqual(pack);
});

test('saving again replaces the details and rows', () => {
  const editedPack = { ...pack, name: "O'Brien; --", conductors: pack.conductors.slice(1, 3) };
  saveCablePack(database, editedPack, TIME);
  expect(findCablePack(database, pack.id)).toEqual(editedPack);
});

test('a failed save changes nothing', () => {
  const conductors = pack.conductors.with(249, { ...pack.conductors[249], resistanceOhmPerKm: 0 });
  expect(() => saveCablePack(database, { ...pack, name: 'B', conductors }, TIME)).toThrow('CHECK');
  expect(findCablePack(database, pack.id)).toEqual(pack);
});

test('the list has the newest pack first and the example last', () => {
  saveCablePack(database, createTestPack(undefined, 'newer'), TIME);
  expect(listCablePacks(database).map(({ id, conductorCount }) => [id, conductorCount])).toEqual([
    ['newer-0', 1],
    ['pack-0', 250],
    ['example', EXAMPLE_PACK.conductors.length],
  ]);
});

test('the example pack cannot be saved', () => {
  expect(() => saveCablePack(database, EXAMPLE_PACK, TIME)).toThrow('read-only');
});

test('deleting a pack deletes its rows', () => {
  deleteCablePack(database, pack.id);
  expect(database.query('SELECT id FROM conductors')).toEqual([]);
});

test('deleting a pack deletes its editor draft', () => {
  writePackDraft(database, pack.id, createPackDraft(pack));
  deleteCablePack(database, pack.id);
  expect(readPackDraft(database, pack.id)).toBeUndefined();
});

test('only missing packs count as deleted, each once', () => {
  expect(listDeletedPackIds(database, ['gone', pack.id, 'example', 'gone'])).toEqual(['gone']);
});
