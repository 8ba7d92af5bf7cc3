import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import { explainAwgArea, parseAwgNumber, type Conductor } from '../core/conductor';
import { explainConversion } from '../core/convertUnit';
import { explainPercentage } from '../core/derivations';
import { type Derivation, type Step } from '../core/result';
import type { ResultBuilder } from '../core/ResultBuilder';
import type { Circuit } from './circuit';
import { createLabel } from './descriptions';
import type { Screening } from './screenConductor';

/** Completes a product of L in m and Ω/km: divides it by 1000, and by the set count if above 1. */
export function divideByLengthScale(circuit: Circuit, derivation: Derivation): Derivation {
  const { formula, operands, value } = derivation;
  const { parallelSetCount } = circuit;
  return parallelSetCount === 1
    ? { formula: `${formula} ÷ 1000`, operands, value }
    : { formula: `${formula} ÷ (1000 × n)`, operands: { ...operands, n: parallelSetCount }, value };
}

function explainDrop(circuit: Circuit, { conductor, dropV }: Screening): Derivation {
  const { resistanceOhmPerKm: R, reactanceOhmPerKm: X } = conductor;
  const impedance = X === null ? 'R × PF' : '(R × PF + X × sin(acos(PF)))';
  const operands = { I: circuit.loadCurrentA, L: circuit.lengthM, R, PF: circuit.powerFactor };
  return divideByLengthScale(circuit, {
    formula: `${circuit.phaseCount === '3' ? '√3' : '2'} × I × L × ${impedance}`,
    operands: X === null ? operands : { ...operands, X },
    value: dropV,
  });
}

function explainArea({ sizeLabel, sizeSystem }: Conductor): Derivation | undefined {
  if (sizeSystem === 'kcmil') return explainConversion(Number(sizeLabel), 'kcmil', 'mm2');
  const awgNumber = sizeSystem === 'AWG' ? parseAwgNumber(sizeLabel) : undefined;
  return awgNumber === undefined ? undefined : explainAwgArea(awgNumber);
}

function listDropSteps(circuit: Circuit, screening: Screening, name?: DisplayValue): Step[] {
  const { dropV, dropPercent, totalDropPercent, isLowerBound } = screening;
  const steps: Step[] = [
    {
      label: createLabel(isLowerBound ? 'cables.steps.resistiveDrop' : 'cables.drop', name),
      symbol: 'ΔV',
      ...explainDrop(circuit, screening),
      unit: 'V',
    },
    {
      label: createLabel('cables.steps.dropPercent', name),
      symbol: 'u',
      ...explainPercentage(['ΔV', dropV], ['V', circuit.voltageV]),
    },
  ];
  if (circuit.upstreamDropPercent > 0) {
    steps.push({
      label: createLabel('cables.totalDrop', name),
      symbol: 'u_tot',
      formula: 'u_up + u',
      operands: { u_up: circuit.upstreamDropPercent, u: dropPercent },
      value: totalDropPercent,
      unit: 'percent',
    });
  }
  return steps;
}

function listAmpacitySteps(circuit: Circuit, { ampacity }: Screening, name?: DisplayValue): Step[] {
  if (!ampacity) return [];
  return [
    {
      label: createLabel('cables.usableAmpacity', name),
      symbol: 'I_z',
      formula: 'I_r × k × n',
      operands: { I_r: ampacity.ratedA, k: circuit.deratingFactor, n: circuit.parallelSetCount },
      value: ampacity.usableA,
      unit: 'A',
    },
    {
      label: createLabel('cables.ampacityMargin', name),
      symbol: 'ΔI',
      formula: 'I_z − I_d',
      operands: { I_z: ampacity.usableA, I_d: circuit.designCurrentA },
      value: ampacity.marginA,
      unit: 'A',
    },
  ];
}

/** Adds the derivation of `screenConductor`. */
export function addScreeningSteps(
  builder: ResultBuilder,
  circuit: Circuit,
  screening: Screening,
  conductorName?: DisplayValue,
): void {
  const steps = [
    ...listDropSteps(circuit, screening, conductorName),
    ...listAmpacitySteps(circuit, screening, conductorName),
  ];
  for (const step of steps) builder.addStep(step);
}

/** Adds the mm² equivalent of an AWG or kcmil size. No other step uses it, so it goes last. */
export function addAreaStep(
  builder: ResultBuilder,
  conductor: Conductor,
  conductorName?: DisplayValue,
): void {
  const areaDerivation = explainArea(conductor);
  if (!areaDerivation) return;
  const label = createLabel('cables.area', conductorName);
  builder.addStep({ label, symbol: 'A', ...areaDerivation, unit: 'mm2' });
}

export function addAllowedDropStep(builder: ResultBuilder, circuit: Circuit): void {
  builder.addStep({
    label: createMessage('cables.steps.allowedDrop'),
    symbol: 'u_max',
    formula: 'max(0, min(u_1, u_2 − u_up))',
    operands: {
      u_1: circuit.branchLimitPercent,
      u_2: circuit.totalLimitPercent,
      u_up: circuit.upstreamDropPercent,
    },
    value: circuit.allowedDropPercent,
    unit: 'percent',
  });
}
