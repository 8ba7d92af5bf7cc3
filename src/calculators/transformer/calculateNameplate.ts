import { createMessage, type Message } from '@/i18n/displayValue';

import { calculateApparentPowerKva, getPhaseFactorText, type PhaseCount } from '../core/acFormulas';
import { explainCurrentFromApparentPower } from '../core/derivations';
import { assertSolvedValueInRange, currentField } from '../core/electricalFields';
import type { CalculatorInputs } from '../core/inputs';
import type { LabeledValue } from '../core/result';
import type { ResultBuilder } from '../core/ResultBuilder';
import { fields } from './fields';

export interface TransformerContext {
  inputs: CalculatorInputs;
  builder: ResultBuilder;
  phaseCount: PhaseCount;
  secondaryVoltageV: number;
}

export interface Rating {
  ratedPowerKva: number;
  secondaryCurrentA: number;
}

const WINDING_NUMBERS = { primary: 1, secondary: 2 };

function solveFullLoadCurrent(
  { builder, phaseCount }: TransformerContext,
  side: keyof typeof WINDING_NUMBERS,
  ratedPowerKva: number,
  voltageV: number,
): number {
  const voltageSymbol = `V_${WINDING_NUMBERS[side]}`;
  const currentA = builder.addStep({
    label: createMessage(`transformer.${side}FullLoadCurrent`),
    symbol: `I_${WINDING_NUMBERS[side]}`,
    ...explainCurrentFromApparentPower(
      phaseCount,
      ['S_n', ratedPowerKva],
      [voltageSymbol, voltageV],
    ),
  });
  assertSolvedValueInRange(currentA, currentField, fields[`${side}Voltage`]);
  return currentA;
}

/** Adds the step from a current on the secondary to its apparent power. */
export function solveSecondaryPower(
  { builder, phaseCount, secondaryVoltageV }: TransformerContext,
  currentA: number,
  names: { label: Message; symbol: string; currentSymbol: string },
): number {
  const { label, symbol, currentSymbol } = names;
  return builder.addStep({
    label,
    symbol,
    formula: `${getPhaseFactorText(phaseCount)}V_2 × ${currentSymbol} ÷ 1000`,
    operands: { V_2: secondaryVoltageV, [currentSymbol]: currentA },
    value: calculateApparentPowerKva(phaseCount, secondaryVoltageV, currentA),
    unit: 'kVA',
  });
}

export function solveRating(context: TransformerContext): Rating {
  const { inputs, secondaryVoltageV } = context;
  if (inputs.getChoice(fields.solveFor) === 'current') {
    const ratedPowerKva = inputs.getNumber(fields.ratedPower);
    return {
      ratedPowerKva,
      secondaryCurrentA: solveFullLoadCurrent(
        context,
        'secondary',
        ratedPowerKva,
        secondaryVoltageV,
      ),
    };
  }
  const secondaryCurrentA = inputs.getNumber(fields.ratedSecondaryCurrent);
  const ratedPowerKva = solveSecondaryPower(context, secondaryCurrentA, {
    label: createMessage('transformer.ratedPower'),
    symbol: 'S_n',
    currentSymbol: 'I_2',
  });
  return { ratedPowerKva, secondaryCurrentA };
}

/** Returns undefined without a primary voltage. */
export function solvePrimaryCurrent(
  context: TransformerContext,
  rating: Rating,
): LabeledValue | undefined {
  const voltageV = context.inputs.findNumber(fields.primaryVoltage);
  if (voltageV === undefined) return undefined;

  const primaryCurrentA = solveFullLoadCurrent(context, 'primary', rating.ratedPowerKva, voltageV);
  context.builder.addOutputs({ primaryCurrentA });
  return {
    label: createMessage('transformer.primaryFullLoadCurrent'),
    value: { value: primaryCurrentA, unit: 'A' },
  };
}

/**
 * Isc = 100 × I2 ÷ Z: a bolted fault at the secondary terminals, fed by an infinite source.
 * The limit on currents does not apply, since real transformers exceed 100 kA. Returns undefined
 * without an impedance.
 */
export function solveFaultCurrent(
  context: TransformerContext,
  rating: Rating,
): LabeledValue | undefined {
  const { inputs, builder, phaseCount } = context;
  const impedancePercent = inputs.findNumber(fields.impedancePercent);
  if (impedancePercent === undefined) return undefined;

  const label = createMessage('transformer.faultCurrent');
  const faultCurrentA = builder.addStep({
    label,
    symbol: 'I_sc',
    formula: '100 × I_2 ÷ Z',
    operands: { I_2: rating.secondaryCurrentA, Z: impedancePercent },
    value: (100 * rating.secondaryCurrentA) / impedancePercent,
    unit: 'A',
  });
  builder.addOutputs({ faultCurrentA });
  builder.addAssumption('transformer.assumptions.infiniteSource');
  if (phaseCount === '1') builder.addAssumption('transformer.assumptions.centerTapFault');
  return { label, value: { value: faultCurrentA, unit: 'A' } };
}
