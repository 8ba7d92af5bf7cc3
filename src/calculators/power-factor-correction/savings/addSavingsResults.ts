import { createMessage, type Message } from '@/i18n/displayValue';

import { calculateDifference, isAbove, isBelow } from '../../core/comparison';
import { InvalidInputError } from '../../core/fieldError';
import type { LabeledValue, Step } from '../../core/result';
import { isLeading } from '../describeValues';
import { loadFields } from '../load/fields';
import type { Installation, OperatingPoint, SectionContext } from '../types';
import { explainCharge } from './explainCharge';
import { savingsFields } from './fields';

const HOURS_PER_LONGEST_MONTH = 744;
const INITIAL_SYMBOLS = { reactivePower: 'Q_1', apparentPower: 'S_1', powerFactor: 'PF_1' };

/** The energy tariff needs the bill's kWh, and counts them as one month's. */
function checkEnergyTariff({ inputs, builder }: SectionContext): void {
  if (inputs.getChoice(savingsFields.tariffType) !== 'excessReactiveEnergy') return;
  if (inputs.getChoice(loadFields.loadMode) !== 'utilityBill') {
    throw new InvalidInputError(
      savingsFields.tariffType,
      createMessage('powerFactor.errors.tariffNeedsBill'),
    );
  }
  builder.addAssumption('powerFactor.assumptions.monthlyBill');
  const operatingHours = inputs.findNumber(loadFields.operatingHours) ?? 0;
  if (!isAbove(operatingHours, HOURS_PER_LONGEST_MONTH)) return;
  builder.addWarning('powerFactor.warnings.billLongerThanMonth', {
    hours: { value: operatingHours, unit: 'h', style: 'exact' },
  });
}

function explainMissingSaving(context: SectionContext, point: OperatingPoint): Message {
  const { powerFactor } = context.correction.initial;
  const threshold = context.inputs.findNumber(savingsFields.thresholdPowerFactor);
  if (threshold !== undefined && !isBelow(powerFactor, threshold)) {
    return createMessage('powerFactor.savings.thresholdAlreadyMet', { powerFactor, threshold });
  }
  return createMessage(
    isLeading(point) ? 'powerFactor.savings.bankTooLarge' : 'powerFactor.savings.bankTooSmall',
  );
}

function describeMoney({ label, value }: Step): LabeledValue {
  return { label, value: { value, style: 'money' } };
}

function addPayback({ inputs, builder }: SectionContext, monthlySaving: number) {
  const installedCost = inputs.findNumber(savingsFields.installedCost);
  if (installedCost === undefined) return undefined;
  const label = createMessage('powerFactor.savings.payback');
  const paybackMonths = builder.addStep({
    label: createMessage('powerFactor.savings.paybackInMonths'),
    symbol: 'T',
    formula: 'K ÷ ΔM',
    operands: { K: installedCost, ΔM: monthlySaving },
    value: installedCost / monthlySaving,
  });
  builder.addOutputs({ paybackMonths });
  // The number is formatted by `months`; `count` only selects the plural form.
  const value = createMessage('powerFactor.savings.months', {
    count: paybackMonths,
    months: paybackMonths,
  });
  return { label, value };
}

/** Adds the charges, the saving and the payback. Returns the value to show with the headline. */
export function addSavingsResults(
  context: SectionContext,
  { point, symbols }: Installation,
): LabeledValue {
  const { builder, correction } = context;
  checkEnergyTariff(context);
  builder.addAssumption('powerFactor.assumptions.simplePayback');
  if (isLeading(point)) builder.addAssumption('powerFactor.assumptions.leadingIsBilled');

  const initialCharge: Step = {
    label: createMessage('powerFactor.savings.initialCharge'),
    symbol: 'M_1',
    ...explainCharge(context, correction.initial, INITIAL_SYMBOLS),
  };
  const correctedCharge: Step = {
    label: createMessage('powerFactor.savings.correctedCharge'),
    symbol: 'M_2',
    ...explainCharge(context, point, symbols),
  };
  const monthlySaving: Step = {
    label: createMessage('powerFactor.savings.monthlySaving'),
    symbol: 'ΔM',
    formula: 'M_1 − M_2',
    operands: { M_1: initialCharge.value, M_2: correctedCharge.value },
    value: calculateDifference(initialCharge.value, correctedCharge.value),
  };
  const yearlySaving: Step = {
    label: createMessage('powerFactor.savings.yearlySaving'),
    symbol: 'ΔY',
    formula: '12 × ΔM',
    operands: { ΔM: monthlySaving.value },
    value: 12 * monthlySaving.value,
  };
  builder.addOutputs({
    initialMonthlyCharge: builder.addStep(initialCharge),
    correctedMonthlyCharge: builder.addStep(correctedCharge),
    monthlySaving: builder.addStep(monthlySaving),
    yearlySaving: builder.addStep(yearlySaving),
  });

  const hasSaving = monthlySaving.value > 0;
  if (!hasSaving) {
    builder.addWarning('powerFactor.warnings.noSaving', {
      reason: explainMissingSaving(context, point),
    });
  }
  const entries = [initialCharge, correctedCharge, monthlySaving, yearlySaving].map(describeMoney);
  const payback = hasSaving ? addPayback(context, monthlySaving.value) : undefined;
  if (payback) entries.push(payback);
  builder.addDetails({ title: createMessage('powerFactor.savings.title'), entries });
  return payback ?? describeMoney(monthlySaving);
}
