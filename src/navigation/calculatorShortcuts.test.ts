import { CALCULATORS } from '@/calculators/registry';
import { TRANSLATORS } from '@/i18n/translator';
import { prepareDatabase } from '@/storage/prepareDatabase';
import { readRecentCalculatorIds, recordCalculatorUse } from '@/storage/recentCalculatorRepository';

import { openMemoryDatabase } from '../../dev/database/openMemoryDatabase';
import { listCalculatorShortcuts } from './calculatorShortcuts';

let database;
beforeEach(async () => {
  database = await openMemoryDatabase();
  prepareDatabase(database);
});

function listTitles() {
  const shortcuts = listCalculatorShortcuts(TRANSLATORS.en, readRecentCalculatorIds(database));
  return shortcuts.map(({ title }) => title);
}

test('the first launch leads with the most common calculators', () => {
  expect(listTitles().slice(0, 4)).toEqual([
    'Voltage drop',
    'Three-phase power',
    'Power-factor correction',
    'Cable sizing',
  ]);
});

test('calculators are ordered by their last use', () => {
  for (const id of ['ct-ratio', 'transformer', 'ct-ratio']) recordCalculatorUse(database, id);
  expect(listTitles().slice(0, 3)).toEqual(['CT ratio', 'Transformer', 'Voltage drop']);
});

test('every calculator is listed once', () => {
  recordCalculatorUse(database, 'voltage-drop');
  expect(listTitles().sort()).toEqual(
    CALCULATORS.map(({ nameKey }) => TRANSLATORS.en(nameKey)).sort(),
  );
});

test('a recent id that no longer exists is left out', () => {
  recordCalculatorUse(database, 'removed-calculator');
  expect(listTitles()[0]).toBe('Voltage drop');
});

test('a shortcut has its link, translated title and aliases', () => {
  expect(listCalculatorShortcuts(TRANSLATORS.es, ['transformer'])[0]).toMatchObject({
    url: 'kilovar://calc/transformer',
    title: 'Transformador',
    keywords: expect.arrayContaining(['xfmr']),
  });
});
