import { createMessage } from '@/i18n/displayValue';

import {
  assertSolvedValueInRange,
  currentField,
  warnOfLineToNeutralVoltage,
} from '../../core/electricalFields';
import type { CalculatorInputs } from '../../core/inputs';
import type { Step } from '../../core/result';
import { addOutputSteps } from '../addOutputSteps';
import type { SectionContext, Supply } from '../types';
import { createCurrentStep } from './createCurrentStep';
import { supplyFields, supplySection } from './fields';
import { calculateCapacitanceUf } from './formulas';

export interface LineCurrents {
  initialCurrentA: number;
  targetCurrentA: number;
}

export function getSupply(inputs: CalculatorInputs): Supply {
  return {
    phaseCount: inputs.getChoice(supplyFields.phaseCount),
    voltageV: inputs.getNumber(supplyFields.voltage),
    frequencyHz: Number(inputs.getChoice(supplyFields.frequency)),
  };
}

export function findSupply(inputs: CalculatorInputs): Supply | undefined {
  return inputs.hasSection(supplySection) ? getSupply(inputs) : undefined;
}

/** Returns the steps by the name of their output. */
function createCapacitanceSteps(supply: Supply, compensationKvar: number): Record<string, Step> {
  const { phaseCount, voltageV, frequencyHz } = supply;
  const derivation = {
    formula: '10^9 × Q_c ÷ (2 × π × f × V²)',
    operands: { Q_c: compensationKvar, f: frequencyHz, V: voltageV },
    value: calculateCapacitanceUf(compensationKvar, voltageV, frequencyHz),
    unit: 'uF',
  } as const;
  if (phaseCount === '1') {
    const label = createMessage('powerFactor.supply.capacitance');
    return { capacitanceUf: { label, symbol: 'C', ...derivation } };
  }
  return {
    starCapacitanceUf: {
      label: createMessage('powerFactor.supply.starCapacitance'),
      symbol: 'C_Y',
      ...derivation,
    },
    deltaCapacitanceUf: {
      label: createMessage('powerFactor.supply.deltaCapacitance'),
      symbol: 'C_D',
      formula: 'C_Y ÷ 3',
      operands: { C_Y: derivation.value },
      value: derivation.value / 3,
      unit: 'uF',
    },
  };
}

/** Adds the currents and the capacitance that belong to `compensationKvar`. */
export function addSupplyResults(
  { builder, correction }: SectionContext,
  supply: Supply,
): LineCurrents {
  const { initial, target, compensationKvar } = correction;
  const initialCurrentA = builder.addStep(
    createCurrentStep(supply, {
      label: createMessage('powerFactor.supply.initialCurrent'),
      symbol: 'I_1',
      powerSymbol: 'S_1',
      powerKva: initial.apparentPowerKva,
    }),
  );
  assertSolvedValueInRange(initialCurrentA, currentField, supplyFields.voltage);
  const targetCurrentA = builder.addStep(
    createCurrentStep(supply, {
      label: createMessage('powerFactor.supply.targetCurrent'),
      symbol: 'I_2',
      powerSymbol: 'S_2',
      powerKva: target.apparentPowerKva,
    }),
  );
  builder.addOutputs({ initialCurrentA, targetCurrentA });

  const capacitorSteps = {
    capacitorCurrentA: createCurrentStep(supply, {
      label: createMessage('powerFactor.supply.capacitorCurrent'),
      symbol: 'I_c',
      powerSymbol: 'Q_c',
      powerKva: compensationKvar,
    }),
    ...createCapacitanceSteps(supply, compensationKvar),
  };
  builder.addDetails({
    title: createMessage('powerFactor.supply.detailsTitle', {
      compensation: { value: compensationKvar, unit: 'kvar' },
    }),
    entries: addOutputSteps(builder, capacitorSteps),
  });

  warnOfLineToNeutralVoltage(builder, supply.phaseCount, supply.voltageV);
  if (supply.phaseCount === '3') builder.addAssumption('powerFactor.assumptions.balancedLoad');
  return { initialCurrentA, targetCurrentA };
}
