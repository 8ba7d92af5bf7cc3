import { describeArea } from '@/cable-packs/describePack';
import { createMessage, type Quantity } from '@/i18n/displayValue';

import { calculatePowerLossW, countLoadedConductors } from '../cables/cableFormulas';
import { readCircuit, type Circuit } from '../cables/circuit';
import {
  describeConductorData,
  describeDropPercent,
  describeTotalDropPercent,
  getDropBound,
  joinFacts,
  listCircuitFacts,
} from '../cables/descriptions';
import { circuitFields } from '../cables/fields';
import {
  addScreeningChecks,
  addCircuitAssumptions,
  addScreeningWarnings,
} from '../cables/findings';
import { getScreeningOutputs, screenConductor, type Screening } from '../cables/screenConductor';
import {
  addAllowedDropStep,
  addAreaStep,
  addScreeningSteps,
  divideByLengthScale,
} from '../cables/steps';
import { describeConductor } from '../core/conductor';
import { convertUnit, explainConversion } from '../core/convertUnit';
import { InvalidInputError } from '../core/fieldError';
import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { UNITS } from '../core/units';
import { fields } from './fields';

function addLoadVoltage(builder: ResultBuilder, circuit: Circuit, screening: Screening): Quantity {
  const { voltageV, upstreamDropPercent } = circuit;
  const { dropV, totalDropPercent, isLowerBound } = screening;
  const loadVoltageV = builder.addStep({
    label: createMessage('cables.voltageDrop.loadVoltage'),
    symbol: 'V_L',
    ...(upstreamDropPercent > 0
      ? { formula: 'V × (1 − u_tot ÷ 100)', operands: { V: voltageV, u_tot: totalDropPercent } }
      : { formula: 'V − ΔV', operands: { V: voltageV, ΔV: dropV } }),
    value: voltageV * (1 - totalDropPercent / 100),
    unit: 'V',
  });
  builder.addOutputs({ loadVoltageV });
  return { value: loadVoltageV, unit: 'V', bound: isLowerBound ? 'atMost' : undefined };
}

function addPowerLoss(builder: ResultBuilder, circuit: Circuit, screening: Screening): Quantity {
  const { conductor } = screening;
  const powerLossW = builder.addStep({
    label: createMessage('cables.voltageDrop.powerLoss'),
    symbol: 'P',
    ...divideByLengthScale(circuit, {
      formula: `${countLoadedConductors(circuit)} × I² × L × R`,
      operands: { I: circuit.loadCurrentA, L: circuit.lengthM, R: conductor.resistanceOhmPerKm },
      value: calculatePowerLossW(circuit, conductor),
    }),
    unit: 'W',
  });
  builder.addOutputs({ powerLossW });
  return { value: powerLossW, unit: 'W' };
}

/** Drop is proportional to length, so the longest run scales the entered one. */
function addLongestRun(builder: ResultBuilder, circuit: Circuit, screening: Screening): Quantity {
  const { lengthM, lengthUnit, allowedDropPercent } = circuit;
  const label = createMessage('cables.voltageDrop.longestRun');
  addAllowedDropStep(builder, circuit);
  const maximumLengthM = builder.addStep({
    label,
    symbol: 'L_max',
    formula: 'L × u_max ÷ u',
    operands: { L: lengthM, u_max: allowedDropPercent, u: screening.dropPercent },
    value: (lengthM * allowedDropPercent) / screening.dropPercent,
    unit: 'm',
  });
  builder.addOutputs({ maximumLengthM });

  const conversion = explainConversion(maximumLengthM, 'm', lengthUnit);
  if (lengthUnit !== 'm') {
    const units = { fromUnit: UNITS.m.symbol, toUnit: UNITS[lengthUnit].symbol };
    const conversionLabel = createMessage('form.conversionStep', { label, ...units });
    builder.addStep({ label: conversionLabel, symbol: 'L_max', ...conversion });
  }
  return {
    value: conversion.value,
    unit: lengthUnit,
    bound: screening.isLowerBound ? 'atMost' : undefined,
    limits: [convertUnit(lengthM, 'm', lengthUnit)],
  };
}

export function calculateResult(inputs: CalculatorInputs): CalculationResult {
  const builder = new ResultBuilder(inputs);
  const currentA = inputs.getNumber(fields.current);
  const circuit = readCircuit(inputs, { loadCurrentA: currentA, designCurrentA: currentA });
  const [conductor] = inputs.getConductors(fields.conductor);
  if (!conductor) throw new Error('Field "conductor" was validated without a conductor');

  const screening = screenConductor(circuit, conductor);
  const totalDrop = describeTotalDropPercent(circuit, screening);
  if (screening.exceedsSupply) {
    const message = createMessage('cables.errors.dropExceedsSupply', { totalDrop });
    throw new InvalidInputError(circuitFields.length, message);
  }

  builder.addOutputs(getScreeningOutputs(screening));
  addScreeningSteps(builder, circuit, screening);
  const loadVoltage = addLoadVoltage(builder, circuit, screening);
  const powerLoss = addPowerLoss(builder, circuit, screening);
  const longestRun = addLongestRun(builder, circuit, screening);
  addAreaStep(builder, conductor);
  addScreeningWarnings(builder, circuit, screening);
  addScreeningChecks(builder, circuit, screening);
  builder.addDetails({
    title: createMessage('cables.voltageDrop.run'),
    entries: [
      { label: createMessage('cables.totalDrop'), value: totalDrop },
      { label: createMessage('cables.voltageDrop.powerLoss'), value: powerLoss },
      { label: createMessage('cables.voltageDrop.longestRunWithinLimits'), value: longestRun },
    ],
  });
  builder.addDetails(describeConductorData(conductor));
  addCircuitAssumptions(builder, circuit);

  return builder.build({
    headline: {
      label: createMessage('cables.drop'),
      value: describeDropPercent(circuit, screening),
      caption: joinFacts([
        describeConductor(conductor),
        ...describeArea(conductor),
        { value: currentA, unit: 'A' },
        ...listCircuitFacts(circuit),
      ]),
    },
    highlights: [
      {
        label: createMessage('cables.voltageDrop.dropInVolts'),
        value: { value: screening.dropV, unit: 'V', bound: getDropBound(screening) },
      },
      { label: createMessage('cables.voltageDrop.atLoad'), value: loadVoltage },
      { label: createMessage('cables.voltageDrop.longestRun'), value: longestRun },
    ],
  });
}
