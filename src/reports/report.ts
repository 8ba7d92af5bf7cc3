import type { FormValues } from '@/calculators/core/fields';
import type { CalculationResult } from '@/calculators/core/result';
import type { DisplayValue, Message } from '@/i18n/displayValue';
import type { Formatter } from '@/i18n/formatter';

export interface ReportContext {
  formatter: Formatter;
  createdAt: Date;
  /** Omitted from the report if blank. */
  preparedBy: string;
}

export interface ReportedCalculation {
  title: string;
  calculatorName: Message;
  result: CalculationResult;
  deletedPackIds: readonly string[];
  projectName?: string;
  savedAt?: Date;
  /** The headline that was saved. Present only if `result` differs from the saved result. */
  supersededHeadline?: DisplayValue;
}

export type OmissionReason = 'unreadable' | 'unknownCalculator' | 'invalidInputs';

/** A saved record that yields no result. */
export interface OmittedCalculation {
  title: string;
  omissionReason: OmissionReason;
}

export type ReportSource =
  | { type: 'inputs'; calculatorId: string; formValues: FormValues; recordId?: string }
  | { type: 'record'; recordId: string }
  | { type: 'project'; projectId: string };
