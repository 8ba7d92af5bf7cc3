import type { MessageParameters } from '@/i18n/displayValue';
import type { TranslationKey, WarningKey } from '@/i18n/translationKeys';

import { describeInputs } from './describeInputs';
import { getKeyCode } from './fieldError';
import type { Figure } from './figures';
import type { CalculatorInputs } from './inputs';
import type { CalculationResult, Check, CheckStatus, DetailGroup, Step, Table } from './result';

type ResultSummary = Pick<CalculationResult, 'headline' | 'highlights' | 'conductorOptions'>;
type ResultBody = Omit<CalculationResult, keyof ResultSummary | 'status'>;

const STATUSES_WORST_FIRST: CheckStatus[] = ['fail', 'warning', 'notChecked', 'pass'];

export function findWorstStatus(statuses: readonly CheckStatus[]): CheckStatus | undefined {
  return STATUSES_WORST_FIRST.find((status) => statuses.includes(status));
}

/** Collects the parts of one result in the order in which they are shown. */
export class ResultBuilder {
  private readonly body: ResultBody;

  constructor(inputs: CalculatorInputs) {
    this.body = {
      ...describeInputs(inputs),
      outputs: {},
      warnings: [],
      checks: [],
      figures: [],
      tables: [],
      details: [],
      assumptions: [],
    };
  }

  /** Records a step and returns its value. */
  addStep(step: Step): number {
    this.body.steps.push(step);
    return step.value;
  }

  addOutputs(outputs: Record<string, number>): void {
    Object.assign(this.body.outputs, outputs);
  }

  /**
   * Adds a warning about these inputs. Its code is the last segment of `key`. Pass `checkStatus`
   * where the warning explains a check that can fail.
   */
  addWarning(key: WarningKey, parameters?: MessageParameters, checkStatus?: CheckStatus): void {
    this.body.warnings.push({ code: getKeyCode(key), key, parameters, checkStatus });
  }

  /** Adds a warning that holds for any input. It comes first and does not affect the status. */
  addSafetyWarning(key: WarningKey): void {
    this.body.warnings.unshift({ code: getKeyCode(key), key, isUnconditional: true });
  }

  addAssumption(key: TranslationKey, parameters?: MessageParameters): void {
    this.body.assumptions.push({ code: getKeyCode(key), key, parameters });
  }

  addCheck(check: Check): void {
    this.body.checks.push(check);
  }

  addFigure(figure: Figure): void {
    this.body.figures.push(figure);
  }

  addTable(table: Table): void {
    this.body.tables.push(table);
  }

  addDetails(group: DetailGroup): void {
    this.body.details.push(group);
  }

  build(summary: ResultSummary): CalculationResult {
    const statuses = this.body.checks.map((check) => check.status);
    if (this.body.warnings.some(({ isUnconditional }) => !isUnconditional))
      statuses.push('warning');
    return { ...this.body, ...summary, status: findWorstStatus(statuses) ?? null };
  }
}
