import { describeImpedanceValue } from '@/cable-packs/impedanceUnit';
import { isResistanceTooLow } from '@/cable-packs/resistancePlausibility';
import { createMessage, type DisplayValue, type MessageParameters } from '@/i18n/displayValue';

import { isAbove } from '../core/comparison';
import { describeConductor } from '../core/conductor';
import { describeAgainstLimit } from '../core/describeAgainstLimit';
import { warnOfLineToNeutralVoltage } from '../core/electricalFields';
import { createGauge } from '../core/figures';
import type { Check } from '../core/result';
import type { ResultBuilder } from '../core/ResultBuilder';
import type { Circuit } from './circuit';
import {
  createLabel,
  describeDropPercent,
  describeEnteredPercent,
  describeTotalDropPercent,
  getDropBound,
} from './descriptions';
import type { Screening } from './screenConductor';

/** Above this drop, the constant-current approximation is no longer reliable. */
const APPROXIMATION_LIMIT_PERCENT = 10;

function describeDropAgainstLimit(screening: Screening, value: number, limit: number) {
  return {
    value,
    limit,
    unit: 'percent',
    bound: getDropBound(screening),
    caption: createMessage('cables.checks.guidanceLimit', { limit: describeEnteredPercent(limit) }),
    gauge: createGauge(value, [limit]),
  } satisfies Partial<Check>;
}

function describeCurrentAgainstAmpacity({ designCurrentA }: Circuit, { ampacity }: Screening) {
  const current = { value: designCurrentA, unit: 'A' } as const;
  if (!ampacity) {
    return { ...current, limit: null, caption: createMessage('cables.checks.ampacityMissing') };
  }
  return {
    ...current,
    limit: ampacity.usableA,
    caption: createMessage('cables.checks.ampacityLimit', {
      limit: { value: ampacity.usableA, unit: 'A', limits: [designCurrentA] },
    }),
    gauge: createGauge(designCurrentA, [ampacity.usableA]),
  };
}

export function addScreeningChecks(
  builder: ResultBuilder,
  circuit: Circuit,
  screening: Screening,
  conductorName?: DisplayValue,
): void {
  builder.addCheck({
    id: 'branchDrop',
    label: createLabel('cables.checks.branchDrop', conductorName),
    status: screening.branchDropStatus,
    ...describeDropAgainstLimit(screening, screening.dropPercent, circuit.branchLimitPercent),
  });
  builder.addCheck({
    id: 'totalDrop',
    label: createLabel('cables.totalDrop', conductorName),
    status: screening.totalDropStatus,
    ...describeDropAgainstLimit(screening, screening.totalDropPercent, circuit.totalLimitPercent),
  });
  builder.addCheck({
    id: 'ampacity',
    label: createLabel('cables.checks.ampacity', conductorName),
    status: screening.ampacityStatus,
    ...describeCurrentAgainstAmpacity(circuit, screening),
  });
}

function addDropWarnings(builder: ResultBuilder, circuit: Circuit, screening: Screening): void {
  const conductor = describeConductor(screening.conductor);
  const drop = describeDropPercent(circuit, screening);
  const totalDrop = describeTotalDropPercent(circuit, screening);

  if (isAbove(screening.dropPercent, circuit.branchLimitPercent)) {
    const limit = describeEnteredPercent(circuit.branchLimitPercent);
    const parameters = { conductor, drop, limit };
    builder.addWarning(
      'cables.warnings.branchDropExceeded',
      parameters,
      screening.branchDropStatus,
    );
  }
  if (isAbove(screening.totalDropPercent, circuit.totalLimitPercent)) {
    const upstreamDrop = describeEnteredPercent(circuit.upstreamDropPercent);
    const breakdown =
      circuit.upstreamDropPercent > 0
        ? createMessage('cables.totalWithUpstream', { upstreamDrop, drop, totalDrop })
        : createMessage('cables.totalWithoutUpstream', { drop: totalDrop });
    const parameters = { breakdown, limit: describeEnteredPercent(circuit.totalLimitPercent) };
    builder.addWarning('cables.warnings.totalDropExceeded', parameters, screening.totalDropStatus);
  }
  if (screening.exceedsSupply) {
    builder.addWarning('cables.warnings.dropExceedsSupply', { conductor, totalDrop }, 'fail');
  } else if (isAbove(screening.dropPercent, APPROXIMATION_LIMIT_PERCENT)) {
    builder.addWarning('cables.warnings.approximationInvalid', {
      drop: { ...drop, limits: [APPROXIMATION_LIMIT_PERCENT] },
      limit: describeEnteredPercent(APPROXIMATION_LIMIT_PERCENT),
    });
  }
  if (screening.isLowerBound) {
    const { powerFactor } = circuit;
    builder.addWarning('cables.warnings.reactanceMissing', {
      conductor,
      drop,
      powerFactor: { value: powerFactor, limits: [1] },
    });
  }
}

export function addScreeningWarnings(
  builder: ResultBuilder,
  circuit: Circuit,
  screening: Screening,
): void {
  const { conductor, ampacity, ampacityStatus } = screening;
  if (ampacity && ampacityStatus === 'fail') {
    const { value, limit } = describeAgainstLimit(circuit.designCurrentA, ampacity.usableA, 'A');
    const parameters: MessageParameters = {
      conductor: describeConductor(conductor),
      current: value,
      ampacity: limit,
      excess: { value: -ampacity.marginA, unit: 'A' },
    };
    builder.addWarning('cables.warnings.ampacityExceeded', parameters, ampacityStatus);
  }
  if (isResistanceTooLow(conductor)) {
    builder.addWarning('cables.warnings.resistanceTooLow', {
      conductor: describeConductor(conductor),
      resistance: describeImpedanceValue(conductor.resistanceOhmPerKm, conductor),
    });
  }
  addDropWarnings(builder, circuit, screening);
  warnOfLineToNeutralVoltage(builder, circuit.phaseCount, circuit.voltageV);
}

export function addCircuitAssumptions(builder: ResultBuilder, circuit: Circuit): void {
  builder.addAssumption(
    circuit.phaseCount === '3'
      ? 'cables.assumptions.balancedLoad'
      : 'cables.assumptions.twoWireCircuit',
  );
  builder.addAssumption('cables.assumptions.packValues');
  builder.addAssumption('cables.assumptions.guidanceLimits', {
    branchLimit: describeEnteredPercent(circuit.branchLimitPercent),
    totalLimit: describeEnteredPercent(circuit.totalLimitPercent),
  });
  if (circuit.upstreamDropPercent > 0) builder.addAssumption('cables.assumptions.upstreamDrop');
  if (circuit.parallelSetCount > 1) builder.addAssumption('cables.assumptions.equalSets');
  builder.addAssumption('cables.assumptions.screeningOnly');
}
