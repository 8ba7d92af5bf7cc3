import { saveCalculation } from '@/storage/calculationRepository';
import { listCalculations } from '@/storage/calculationSummaries';
import { prepareDatabase } from '@/storage/prepareDatabase';

import { openMemoryDatabase } from '../dev/database/openMemoryDatabase';
import { calculateResult } from './calculate';

export const SAVE_TIME = new Date(2027, 0, 11, 9, 12);
export const ALL_ROWS = { offset: 0, limit: 1000 };
/** 74.82 kW */
export const POWER_INPUTS = { voltage: '480', current: '100', powerFactor: '0.9' };
export const CT_INPUTS = { ratedPrimary: '400', ratedSecondary: '5', primaryValue: '300' };

export async function openPreparedDatabase() {
  const database = await openMemoryDatabase();
  prepareDatabase(database);
  return database;
}

/** Calculates and saves a record, by default of three-phase power. Its id defaults to its title. */
export function saveRecord(
  database,
  {
    title,
    id = title,
    calculatorId = 'three-phase-power',
    inputs = POWER_INPUTS,
    projectName,
    isFavorite = false,
    time = SAVE_TIME,
  },
) {
  const project = projectName
    ? { type: 'new', id: projectName, name: projectName }
    : { type: 'none' };
  const result = calculateResult(calculatorId, inputs);
  saveCalculation(database, { id, calculatorId, result, title, project, isFavorite }, time);
}

export function listTitles(database, query = '', isFavoritesOnly = false) {
  return listCalculations(database, { query, isFavoritesOnly }, ALL_ROWS).map(({ title }) => title);
}

/** Every row of saved work, the tables behind the search indexes included. */
export function dumpSavedWork(database) {
  const tables = database.query(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'app_state' ORDER BY name`,
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.query(`SELECT * FROM ${name}`)]),
  );
}
