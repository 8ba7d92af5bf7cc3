import { createMessage } from '@/i18n/displayValue';

import { calculateVoltageV, getPhaseFactorText, type PhaseCount } from '../core/acFormulas';
import {
  explainActivePower,
  explainApparentPower,
  explainCurrentFromActivePower,
  explainReactivePower,
} from '../core/derivations';
import {
  assertSolvedValueInRange,
  describePhaseCount,
  warnOfLineToNeutralVoltage,
} from '../core/electricalFields';
import { resolveDynamic } from '../core/fields';
import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult, LabeledValue } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { fields } from './fields';

interface Context {
  inputs: CalculatorInputs;
  builder: ResultBuilder;
  phaseCount: PhaseCount;
  powerFactor: number;
}

interface OperatingPoint {
  activePowerKw: number;
  voltageV: number;
  currentA: number;
}

function solvePower({ inputs, builder, phaseCount, powerFactor }: Context): OperatingPoint {
  const voltageV = inputs.getNumber(fields.voltage);
  const currentA = inputs.getNumber(fields.current);
  const activePowerKw = builder.addStep({
    label: createMessage('form.activePower'),
    symbol: 'P',
    ...explainActivePower(phaseCount, voltageV, currentA, ['PF', powerFactor]),
  });
  return { activePowerKw, voltageV, currentA };
}

function solveCurrent({ inputs, builder, phaseCount, powerFactor }: Context): OperatingPoint {
  const activePowerKw = inputs.getNumber(fields.activePower);
  const voltageV = inputs.getNumber(fields.voltage);
  const currentA = builder.addStep({
    label: createMessage('form.current'),
    symbol: 'I',
    ...explainCurrentFromActivePower(phaseCount, activePowerKw, voltageV, ['PF', powerFactor]),
  });
  assertSolvedValueInRange(currentA, fields.current, fields.activePower);
  return { activePowerKw, voltageV, currentA };
}

function solveVoltage({ inputs, builder, phaseCount, powerFactor }: Context): OperatingPoint {
  const activePowerKw = inputs.getNumber(fields.activePower);
  const currentA = inputs.getNumber(fields.current);
  const voltageV = builder.addStep({
    label: createMessage(resolveDynamic(fields.voltage.labelKey, { phaseCount })),
    symbol: 'V',
    formula: `1000 × P ÷ (${getPhaseFactorText(phaseCount)}I × PF)`,
    operands: { P: activePowerKw, I: currentA, PF: powerFactor },
    value: calculateVoltageV(phaseCount, activePowerKw / powerFactor, currentA),
    unit: 'V',
  });
  assertSolvedValueInRange(voltageV, fields.voltage, fields.activePower);
  return { activePowerKw, voltageV, currentA };
}

const SOLVERS = { power: solvePower, current: solveCurrent, voltage: solveVoltage };

export function calculateResult(inputs: CalculatorInputs): CalculationResult {
  const builder = new ResultBuilder(inputs);
  const solveFor = inputs.getChoice(fields.solveFor);
  const phaseCount = inputs.getChoice(fields.phaseCount);
  const powerFactor = inputs.getNumber(fields.powerFactor);
  const point = SOLVERS[solveFor]({ inputs, builder, phaseCount, powerFactor });
  const { activePowerKw, voltageV, currentA } = point;

  const apparentPowerKva = builder.addStep({
    label: createMessage('form.apparentPower'),
    symbol: 'S',
    ...explainApparentPower(activePowerKw, ['PF', powerFactor]),
  });
  const reactivePowerKvar = builder.addStep({
    label: createMessage('form.reactivePower'),
    symbol: 'Q',
    ...explainReactivePower(activePowerKw, ['PF', powerFactor]),
  });

  builder.addOutputs({ ...point, apparentPowerKva, reactivePowerKvar });
  builder.addFigure({
    type: 'triangle',
    activePowerKw,
    initial: { apparentPowerKva, reactivePowerKvar },
  });
  if (solveFor !== 'voltage') warnOfLineToNeutralVoltage(builder, phaseCount, voltageV);
  builder.addAssumption(
    phaseCount === '3'
      ? 'threePhasePower.assumptions.balancedLoad'
      : 'threePhasePower.assumptions.singlePhaseLoad',
  );
  builder.addAssumption('threePhasePower.assumptions.sinusoidal');

  const values = {
    power: {
      label: createMessage('form.activePower'),
      value: { value: activePowerKw, unit: 'kW' },
    },
    current: { label: createMessage('form.current'), value: { value: currentA, unit: 'A' } },
    voltage: {
      label: createMessage(resolveDynamic(fields.voltage.labelKey, { phaseCount })),
      value: { value: voltageV, unit: 'V' },
    },
  } satisfies Record<typeof solveFor, LabeledValue>;

  return builder.build({
    headline: {
      ...values[solveFor],
      caption: createMessage('threePhasePower.caption', {
        system: describePhaseCount(phaseCount),
        voltage: values.voltage.value,
        powerFactor,
      }),
    },
    highlights: [
      solveFor === 'power' ? values.current : values.power,
      {
        label: createMessage('common.triangle.apparent'),
        value: { value: apparentPowerKva, unit: 'kVA' },
      },
      {
        label: createMessage('common.triangle.reactive'),
        value: { value: reactivePowerKvar, unit: 'kvar' },
      },
    ],
  });
}
