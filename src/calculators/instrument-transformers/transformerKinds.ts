import type { WarningKey } from '@/i18n/translationKeys';

import { currentField, voltageField } from '../core/electricalFields';
import type { NumberField } from '../core/fields';
import type { UnitId } from '../core/units';

/** Everything in which a current transformer and a potential transformer differ. */
export interface TransformerKind {
  /** Selects the translations under `instrumentTransformer`. */
  name: 'ct' | 'pt';
  symbol: 'I' | 'V';
  /** Supplies the unit and the range of every reading and rating. */
  baseField: NumberField;
  primaryUnits: readonly UnitId[];
  secondaryUnits: readonly UnitId[];
  secondaryRatings: readonly number[];
  outputNames: { primary: string; secondary: string };
  safetyWarningKey: WarningKey;
}

export const CURRENT_TRANSFORMER: TransformerKind = {
  name: 'ct',
  symbol: 'I',
  baseField: currentField,
  primaryUnits: ['A', 'kA'],
  secondaryUnits: ['mA', 'A'],
  secondaryRatings: [1, 5],
  outputNames: { primary: 'primaryCurrentA', secondary: 'secondaryCurrentA' },
  safetyWarningKey: 'instrumentTransformer.ct.ctOpenSecondary',
};

export const POTENTIAL_TRANSFORMER: TransformerKind = {
  name: 'pt',
  symbol: 'V',
  baseField: voltageField,
  primaryUnits: ['V', 'kV'],
  secondaryUnits: ['V', 'kV'],
  secondaryRatings: [100, 110, 115, 120],
  outputNames: { primary: 'primaryVoltageV', secondary: 'secondaryVoltageV' },
  safetyWarningKey: 'instrumentTransformer.pt.ptShortedSecondary',
};
