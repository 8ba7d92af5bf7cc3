import { isNearlyEqual } from './core/comparison';
import type { FormValues } from './core/fields';
import type {
  CalculationResult,
  Check,
  ConductorOption,
  DataSource,
  Headline,
  LabeledValue,
  Step,
  Warning,
} from './core/result';
import { runCalculator } from './index';
import { findCalculator } from './registry';

/** What a list shows of a saved calculation. */
export interface CalculationSummary {
  isReadable: true;
  id: string;
  calculatorId: string;
  title: string;
  project: { id: string; name: string } | null;
  isFavorite: boolean;
  dataSource: DataSource;
  headline: Headline;
  failedCheckCount: number;
  /** Zero if the only warnings are the safety notes that hold for any input. */
  warningCount: number;
  /** The user's packs that supplied conductors and no longer exist. */
  deletedPackIds: string[];
  createdAt: Date;
  /** When the inputs were last saved. Renaming and moving do not change it. */
  updatedAt: Date;
}

/** A result as it was when it was saved. */
export interface SavedResult {
  outputs: Record<string, number>;
  /** The inputs, highlights and details with their labels. */
  values: LabeledValue[];
  steps: Step[];
  warnings: Warning[];
  checks: Pick<Check, 'id' | 'label' | 'status' | 'value' | 'limit' | 'unit'>[];
}

export interface SavedCalculation extends CalculationSummary, SavedResult {
  /** With dot decimals, explicit units and conductor snapshots. */
  inputs: FormValues;
  conductorOptions: Pick<ConductorOption, 'dropPercent' | 'ampacityMarginA' | 'status'>[];
}

/** A record whose stored data does not parse. It can still be listed and deleted. */
export interface UnreadableCalculation {
  isReadable: false;
  id: string;
  title: string;
  updatedAt?: Date;
}

type Recalculation =
  | { status: 'unchanged' | 'changed'; result: CalculationResult }
  | { status: 'invalidInputs' | 'unknownCalculator' };

/** Outputs, checks and options that only `result` has are additions, not differences. */
function isResultUnchanged(record: SavedCalculation, result: CalculationResult): boolean {
  const hasSameOutputs = Object.entries(record.outputs).every(([name, savedValue]) => {
    const value = result.outputs[name];
    return value !== undefined && isNearlyEqual(value, savedValue);
  });
  const hasSameChecks = record.checks.every(({ id, status }) =>
    result.checks.some((check) => check.id === id && check.status === status),
  );
  const hasSameOptions = record.conductorOptions.every(({ status, dropPercent }, index) => {
    const option = result.conductorOptions?.[index];
    return option?.status === status && isNearlyEqual(option.dropPercent, dropPercent);
  });
  return hasSameOutputs && hasSameChecks && hasSameOptions;
}

/** Calculates the inputs of `record` with today's formulas and compares with its saved result. */
export function recalculateRecord(record: SavedCalculation): Recalculation {
  if (!findCalculator(record.calculatorId)) return { status: 'unknownCalculator' };
  const outcome = runCalculator(record.calculatorId, record.inputs, { decimalSeparator: '.' });
  if (!outcome.ok) return { status: 'invalidInputs' };
  const { result } = outcome;
  return { status: isResultUnchanged(record, result) ? 'unchanged' : 'changed', result };
}
