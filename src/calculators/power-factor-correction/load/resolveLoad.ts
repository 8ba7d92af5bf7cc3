import { createMessage } from '@/i18n/displayValue';

import { isAbove } from '../../core/comparison';
import { explainActivePower, explainReactivePower } from '../../core/derivations';
import { assertSolvedValueInRange } from '../../core/electricalFields';
import { getSupply } from '../supply/addSupplyResults';
import type { Load, LoadContext } from '../types';
import { loadFields, type LoadMode } from './fields';
import { calculatePowerFactor } from './formulas';

/** A load as one mode states it, which may leave the reactive power to be derived. */
/** The longest common billing period. */
const HOURS_PER_TWO_MONTHS = 62 * 24;

type StatedLoad = Omit<Load, 'reactivePowerKvar'> & { reactivePowerKvar?: number };

function readActivePower({ inputs }: LoadContext): StatedLoad {
  return {
    activePowerKw: inputs.getNumber(loadFields.activePower),
    powerFactor: inputs.getNumber(loadFields.initialPowerFactor),
  };
}

function resolveBilledPowerKw({ inputs, builder }: LoadContext, activeEnergyKwh: number): number {
  const peakDemandKw = inputs.findNumber(loadFields.peakDemand);
  if (peakDemandKw !== undefined) {
    builder.addAssumption('powerFactor.assumptions.averagePowerFactorAtPeak');
    if (isAbove(activeEnergyKwh, peakDemandKw * HOURS_PER_TWO_MONTHS)) {
      builder.addWarning('powerFactor.warnings.demandTooLow', {
        energy: { value: activeEnergyKwh, unit: 'kWh' },
        demand: { value: peakDemandKw, unit: 'kW' },
      });
    }
    return peakDemandKw;
  }
  const operatingHours = inputs.getNumber(loadFields.operatingHours);
  const averagePowerKw = builder.addStep({
    label: createMessage('powerFactor.load.averagePower'),
    symbol: 'P',
    formula: 'E_p ÷ t',
    operands: { E_p: activeEnergyKwh, t: operatingHours },
    value: activeEnergyKwh / operatingHours,
    unit: 'kW',
  });
  assertSolvedValueInRange(averagePowerKw, loadFields.activePower, loadFields.operatingHours);
  builder.addAssumption('powerFactor.assumptions.averageLoad');
  return averagePowerKw;
}

function readUtilityBill(context: LoadContext): StatedLoad {
  const { inputs, builder } = context;
  const activeEnergyKwh = inputs.getNumber(loadFields.activeEnergy);
  const reactiveEnergyKvarh = inputs.getNumber(loadFields.reactiveEnergy);
  const energies = { E_p: activeEnergyKwh, E_q: reactiveEnergyKvarh };
  const activePowerKw = resolveBilledPowerKw(context, activeEnergyKwh);
  const powerFactor = builder.addStep({
    label: createMessage('powerFactor.load.initialPowerFactor'),
    symbol: 'PF_1',
    formula: 'E_p ÷ √(E_p² + E_q²)',
    operands: energies,
    value: calculatePowerFactor(activeEnergyKwh, reactiveEnergyKvarh),
  });
  const reactivePowerKvar = builder.addStep({
    label: createMessage('powerFactor.load.initialReactivePower'),
    symbol: 'Q_1',
    formula: 'P × E_q ÷ E_p',
    operands: { P: activePowerKw, ...energies },
    value: (activePowerKw * reactiveEnergyKvarh) / activeEnergyKwh,
    unit: 'kvar',
  });
  assertSolvedValueInRange(reactivePowerKvar, loadFields.reactivePower, loadFields.reactiveEnergy);
  return { activePowerKw, powerFactor, reactivePowerKvar };
}

function readMeasurement({ inputs, builder }: LoadContext): StatedLoad {
  const { phaseCount, voltageV } = getSupply(inputs);
  const currentA = inputs.getNumber(loadFields.current);
  const powerFactor = inputs.getNumber(loadFields.initialPowerFactor);
  const activePowerKw = builder.addStep({
    label: createMessage('form.activePower'),
    symbol: 'P',
    ...explainActivePower(phaseCount, voltageV, currentA, ['PF_1', powerFactor]),
  });
  assertSolvedValueInRange(activePowerKw, loadFields.activePower, loadFields.current);
  return { activePowerKw, powerFactor };
}

function readApparentPower({ inputs, builder }: LoadContext): StatedLoad {
  const apparentPowerKva = inputs.getNumber(loadFields.apparentPower);
  const powerFactor = inputs.getNumber(loadFields.initialPowerFactor);
  const activePowerKw = builder.addStep({
    label: createMessage('form.activePower'),
    symbol: 'P',
    formula: 'S_1 × PF_1',
    operands: { S_1: apparentPowerKva, PF_1: powerFactor },
    value: apparentPowerKva * powerFactor,
    unit: 'kW',
  });
  return { activePowerKw, powerFactor, apparentPowerKva };
}

function readReactivePower({ inputs, builder }: LoadContext): StatedLoad {
  const activePowerKw = inputs.getNumber(loadFields.activePower);
  const reactivePowerKvar = inputs.getNumber(loadFields.reactivePower);
  const powerFactor = builder.addStep({
    label: createMessage('powerFactor.load.initialPowerFactor'),
    symbol: 'PF_1',
    formula: 'P ÷ √(P² + Q_1²)',
    operands: { P: activePowerKw, Q_1: reactivePowerKvar },
    value: calculatePowerFactor(activePowerKw, reactivePowerKvar),
  });
  return { activePowerKw, powerFactor, reactivePowerKvar };
}

const LOAD_READERS: Record<LoadMode, (context: LoadContext) => StatedLoad> = {
  activePower: readActivePower,
  utilityBill: readUtilityBill,
  measured: readMeasurement,
  apparentPower: readApparentPower,
  reactivePower: readReactivePower,
};

/** Derives the active power, reactive power and power factor from the selected `loadMode`. */
export function resolveLoad(context: LoadContext): Load {
  const { inputs, builder } = context;
  const statedLoad = LOAD_READERS[inputs.getChoice(loadFields.loadMode)](context);
  const { activePowerKw, powerFactor } = statedLoad;
  const reactivePowerKvar =
    statedLoad.reactivePowerKvar ??
    builder.addStep({
      label: createMessage('powerFactor.load.initialReactivePower'),
      symbol: 'Q_1',
      ...explainReactivePower(activePowerKw, ['PF_1', powerFactor]),
    });
  return { ...statedLoad, reactivePowerKvar };
}
