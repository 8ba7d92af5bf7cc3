import type { DisplayValue, Message, MessageParameters, Quantity } from '@/i18n/displayValue';
import type { TranslationKey, WarningKey } from '@/i18n/translationKeys';

import type { ConductorSnapshot, Verification } from './conductor';
import type { FormValues } from './fields';
import type { Figure, Gauge } from './figures';
import type { UnitId } from './units';

export type CheckStatus = 'pass' | 'warning' | 'fail' | 'notChecked';
export type DataSource = Verification | 'none';

export interface LabeledValue {
  label: DisplayValue;
  value: DisplayValue;
}

export interface Headline extends LabeledValue {
  /** Shown small after a value that has no unit, such as the `Cu` of `4 AWG Cu`. */
  suffix?: DisplayValue;
  caption: DisplayValue;
}

export interface Step {
  label: Message;
  symbol: string;
  /**
   * The right-hand side, written with + − × ÷ ² ^ √ π, parentheses and the functions sin, cos,
   * tan, acos, atan, log, abs, ceil, floor, min and max. `_` starts a subscript.
   */
  formula: string;
  operands: Record<string, number>;
  value: number;
  unit?: UnitId;
}

/** A step without its label and symbol, which the caller adds. */
export type Derivation = Omit<Step, 'label' | 'symbol'>;

export interface Check {
  id: string;
  label: Message;
  status: CheckStatus;
  value: number | null;
  limit: number | null;
  unit?: UnitId;
  bound?: Quantity['bound'];
  /** Replaces the default "Limit …" caption. */
  caption?: Message;
  gauge?: Gauge;
}

export interface Warning {
  code: string;
  key: WarningKey;
  /** Holds for any input, so it is not counted as a finding. */
  isUnconditional?: boolean;
  /** The status of the check that the warning explains, where that check can fail. */
  checkStatus?: CheckStatus;
  parameters?: MessageParameters;
}

export interface Assumption {
  code: string;
  key: TranslationKey;
  parameters?: MessageParameters;
}

export interface TableCell {
  value: DisplayValue;
  /** Marks the cell with the icon and colour of a status. */
  status?: CheckStatus;
}

export interface Table {
  title: Message;
  /** The first column names the row. At most four columns fit a phone. */
  columns: DisplayValue[];
  rows: TableCell[][];
  note?: Message;
}

export interface DetailGroup {
  title: Message;
  entries: LabeledValue[];
  /** The source note of the conductor that the entries describe. */
  conductorSource?: LabeledValue;
}

export interface ConductorMetric extends LabeledValue {
  status: CheckStatus;
  gauge?: Gauge;
}

export interface ConductorOption {
  conductor: ConductorSnapshot;
  dropPercent: number;
  ampacityMarginA: number | null;
  status: CheckStatus;
  statusLabel: Message;
  metrics: ConductorMetric[];
  isHeadline: boolean;
  /** Folded options are listed only on request. */
  isFolded: boolean;
}

export interface InputGroup {
  title?: Message;
  entries: LabeledValue[];
}

/** Everything that a calculation yields, free of language and unrounded. */
export interface CalculationResult {
  /** The inputs that were used, with dot decimals and explicit units. A record stores these. */
  formValues: FormValues;
  /** The same inputs for display, as they were entered. */
  inputGroups: InputGroup[];
  conductors: ConductorSnapshot[];
  dataSource: DataSource;
  outputs: Record<string, number>;
  headline: Headline;
  /** Up to three values that accompany the headline. */
  highlights: LabeledValue[];
  /** The worst check, or `warning` if only warnings exist; null if there is nothing to report. */
  status: CheckStatus | null;
  warnings: Warning[];
  checks: Check[];
  figures: Figure[];
  conductorOptions?: ConductorOption[];
  tables: Table[];
  details: DetailGroup[];
  steps: Step[];
  assumptions: Assumption[];
}
