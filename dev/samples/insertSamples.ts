import { subMinutes } from 'date-fns/subMinutes';

import type { Database } from '@/services/database';
import { saveCablePack } from '@/storage/cablePackRepository';
import { createProject } from '@/storage/projectRepository';
import { insertStoredRecord, serializeResult } from '@/storage/storedRecord';
import { runTransaction } from '@/storage/transaction';

import {
  calculateSample,
  SAMPLE_CALCULATIONS,
  SAMPLE_PACK,
  SAMPLE_PROJECTS,
  type SampleCalculation,
} from './sampleCalculations';

/** Results repeat after this many rounds of the samples, which keeps large sets quick to make. */
const VARIANT_COUNT = 100;
const ROUNDS_PER_PROJECT = 4;
const SITE_NAMES = [
  'Harbor terminal',
  'Northgate school',
  'Planta Añasco',
  '滨江变电站',
  'Cold store',
];

/** Five records a day, the newest of them today. */
function getSampleTime(index: number, now: Date): Date {
  return subMinutes(now, Math.floor(index / 5) * 24 * 60 + (index % 5) * 25);
}

function getProjectId({ projectId }: SampleCalculation, round: number): string | null {
  return projectId === null || round === 0
    ? projectId
    : `site-${Math.floor(round / ROUNDS_PER_PROJECT)}`;
}

function insertProjects(database: Database, roundCount: number, now: Date): void {
  for (const { id, ...fields } of SAMPLE_PROJECTS) createProject(database, id, fields, now);
  for (let index = 0; roundCount > 1 && index * ROUNDS_PER_PROJECT < roundCount; index += 1) {
    const name = `${SITE_NAMES[index % SITE_NAMES.length] ?? ''} ${index + 1}`;
    createProject(database, `site-${index}`, { name, notes: '' }, getSampleTime(index + 1, now));
  }
}

/**
 * Fills an empty, migrated database with `count` records made by the real calculators. Their ids
 * are `sample-0`, the newest, to `sample-<count − 1>`.
 */
export function insertSamples(database: Database, count: number, now = new Date()): void {
  const kindCount = SAMPLE_CALCULATIONS.length;
  const roundCount = Math.ceil(count / kindCount);
  const resultColumns: ReturnType<typeof serializeResult>[] = [];

  runTransaction(database, () => {
    saveCablePack(database, SAMPLE_PACK, now);
    insertProjects(database, roundCount, now);
    for (let index = count - 1; index >= 0; index -= 1) {
      const sample = SAMPLE_CALCULATIONS[index % kindCount];
      if (!sample) continue;
      const round = Math.floor(index / kindCount);
      const time = getSampleTime(index, now).toISOString();
      const columns = (resultColumns[index % (kindCount * VARIANT_COUNT)] ??= serializeResult(
        sample.calculatorId,
        calculateSample(sample, round % VARIANT_COUNT),
      ));
      insertStoredRecord(database, {
        ...columns,
        sequence: null,
        id: `sample-${index}`,
        title: round === 0 ? sample.title : `${sample.title}, job ${1000 + round}`,
        projectId: getProjectId(sample, round),
        isFavorite: Number(index % 7 === 0),
        createdAt: time,
        updatedAt: time,
      });
    }
  });
}
