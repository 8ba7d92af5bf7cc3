import { describeHeadline } from '@/calculators/core/describeResult';
import type { FormValues } from '@/calculators/core/fields';
import { runCalculator } from '@/calculators';
import { findCalculator, getCalculator } from '@/calculators/registry';
import { recalculateRecord } from '@/calculators/savedCalculation';
import { createMessage } from '@/i18n/displayValue';
import { renderCalculationReport } from '@/reports/renderCalculation';
import {
  renderProjectEntry,
  renderProjectReport,
  type ProjectEntry,
} from '@/reports/renderProject';
import type {
  OmissionReason,
  OmittedCalculation,
  ReportContext,
  ReportedCalculation,
  ReportSource,
} from '@/reports/report';
import type { Database } from '@/services/database';
import { listDeletedPackIds } from './cablePackRepository';
import { findCalculation, listProjectCalculationIds } from './calculationRepository';
import { findProject } from './projectRepository';
import { parseInputs, serializeInputs } from './savedInputs';

/** About a thousand pages. The phone's web view holds the whole document in memory. */
export const MAXIMUM_CALCULATION_COUNT = 500;
/** How long a project report may occupy the JavaScript thread before it lets a frame render. */
const TIME_SLICE_MS = 12;

export type ReportProblem = OmissionReason | 'missing' | 'empty' | 'tooLarge' | 'failed';

export interface ReadyReport {
  status: 'ready';
  title: string;
  html: string;
  /** False if the title is that of a saved record or a project. */
  isTitleEditable: boolean;
}

export type ReportOutcome = ReadyReport | { status: ReportProblem };

export interface ReportProgress {
  completedCount: number;
  totalCount: number;
}

interface BuildOptions extends ReportContext {
  database: Database;
  /** Replaces the proposed title of an unsaved result. A blank title is the calculator's name. */
  customTitle?: string;
  /** Stops a project report, which then rejects. */
  signal: AbortSignal;
  onProgress: (progress: ReportProgress) => void;
}

function readRecord(
  database: Database,
  recordId: string,
): ReportedCalculation | OmittedCalculation | undefined {
  const record = findCalculation(database, recordId);
  if (!record) return undefined;
  const { title } = record;
  if (!record.isReadable) return { title, omissionReason: 'unreadable' };

  const recalculation = recalculateRecord(record);
  if (!('result' in recalculation)) return { title, omissionReason: recalculation.status };
  return {
    title,
    calculatorName: createMessage(getCalculator(record.calculatorId).nameKey),
    result: recalculation.result,
    deletedPackIds: record.deletedPackIds,
    projectName: record.project?.name,
    savedAt: record.updatedAt,
    supersededHeadline:
      recalculation.status === 'changed' ? describeHeadline(record.headline) : undefined,
  };
}

function buildRecordReport(recordId: string, options: BuildOptions): ReportOutcome {
  const calculation = readRecord(options.database, recordId);
  if (!calculation) return { status: 'missing' };
  if ('omissionReason' in calculation) return { status: calculation.omissionReason };
  const html = renderCalculationReport(calculation, options);
  return { status: 'ready', title: calculation.title, html, isTitleEditable: false };
}

/** Passes `formValues` through the stored format, which orders the keys of each conductor. */
function createInputsKey(formValues: FormValues): string {
  return JSON.stringify(parseInputs(serializeInputs(formValues)));
}

function hasSavedInputs(database: Database, recordId: string, formValues: FormValues): boolean {
  const calculation = readRecord(database, recordId);
  return (
    calculation !== undefined &&
    'result' in calculation &&
    createInputsKey(calculation.result.formValues) === createInputsKey(formValues)
  );
}

function buildInputsReport(
  { calculatorId, formValues, recordId }: Extract<ReportSource, { type: 'inputs' }>,
  options: BuildOptions,
): ReportOutcome {
  const { database, formatter, customTitle } = options;
  if (recordId !== undefined && hasSavedInputs(database, recordId, formValues)) {
    return buildRecordReport(recordId, options);
  }

  const definition = findCalculator(calculatorId);
  if (!definition) return { status: 'unknownCalculator' };
  const outcome = runCalculator(calculatorId, formValues, { decimalSeparator: '.' });
  if (!outcome.ok) return { status: 'invalidInputs' };

  const { result } = outcome;
  const title = (customTitle ?? '').trim() || formatter.t(definition.nameKey);
  const packIds = result.conductors.map(({ packId }) => packId);
  const calculation = {
    title,
    calculatorName: createMessage(definition.nameKey),
    result,
    deletedPackIds: listDeletedPackIds(database, packIds),
  };
  const html = renderCalculationReport(calculation, options);
  return { status: 'ready', title, html, isTitleEditable: true };
}

async function buildProjectReport(
  projectId: string,
  options: BuildOptions,
): Promise<ReportOutcome> {
  const { database, formatter, signal, onProgress } = options;
  const project = findProject(database, projectId);
  if (!project) return { status: 'missing' };
  if (project.calculationCount === 0) return { status: 'empty' };
  if (project.calculationCount > MAXIMUM_CALCULATION_COUNT) return { status: 'tooLarge' };

  const recordIds = listProjectCalculationIds(database, projectId);
  const entries: ProjectEntry[] = [];
  let sliceStartTime = performance.now();
  for (const [index, recordId] of recordIds.entries()) {
    if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
      onProgress({ completedCount: index, totalCount: recordIds.length });
      await new Promise((resolve) => setTimeout(resolve));
      if (signal.aborted) throw new Error(`The report of project "${projectId}" was aborted`);
      sliceStartTime = performance.now();
    }
    const calculation = readRecord(database, recordId);
    if (calculation) entries.push(renderProjectEntry(calculation, entries.length, formatter));
  }
  const html = renderProjectReport(project, entries, options);
  return { status: 'ready', title: project.name, html, isTitleEditable: false };
}

/** Reads `source`, recalculates it and renders it in the language of `options.formatter`. */
export async function buildReport(
  source: ReportSource,
  options: BuildOptions,
): Promise<ReportOutcome> {
  switch (source.type) {
    case 'inputs':
      return buildInputsReport(source, options);
    case 'record':
      return buildRecordReport(source.recordId, options);
    case 'project':
      return buildProjectReport(source.projectId, options);
  }
}
