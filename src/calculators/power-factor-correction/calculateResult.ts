import { createMessage } from '@/i18n/displayValue';

import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { addStageTable } from './bank/addStageTable';
import { bankSection } from './bank/fields';
import { listStages } from './bank/listStages';
import { sizeBank } from './bank/sizeBank';
import {
  addTransformerResults,
  resolveShortCircuitSource,
} from './harmonics/addTransformerResults';
import { transformerSection } from './harmonics/fields';
import { calculateCorrection } from './load/calculateCorrection';
import { resolveLoad } from './load/resolveLoad';
import { addSavingsResults } from './savings/addSavingsResults';
import { savingsSection } from './savings/fields';
import { addComparison, listHighlights } from './summary';
import { addSupplyResults, findSupply } from './supply/addSupplyResults';
import type { Bank, Correction, Installation } from './types';

function getInstallation(correction: Correction, bank: Bank | undefined): Installation {
  if (bank) {
    return {
      kvar: bank.bankKvar,
      detuningRatio: bank.detuningRatio,
      point: bank.achieved,
      symbols: { kvar: 'Q_b', reactivePower: 'Q_3', apparentPower: 'S_3', powerFactor: 'PF_3' },
    };
  }
  return {
    kvar: correction.compensationKvar,
    detuningRatio: 0,
    point: correction.target,
    symbols: { kvar: 'Q_c', reactivePower: 'Q_2', apparentPower: 'S_2', powerFactor: 'PF_2' },
  };
}

/** In the steps, subscript 1 is the present load, 2 the target and 3 the load with the full bank. */
export function calculateResult(inputs: CalculatorInputs): CalculationResult {
  const builder = new ResultBuilder(inputs);
  builder.addAssumption('powerFactor.assumptions.displacementOnly');
  builder.addAssumption('powerFactor.assumptions.storedCharge');
  builder.addAssumption('powerFactor.assumptions.generatorSupply');
  builder.addAssumption('powerFactor.assumptions.steadyLoad');

  const supply = findSupply(inputs);
  const loadContext = { inputs, builder, supply };
  const correction = calculateCorrection(loadContext, resolveLoad(loadContext));
  const context = { ...loadContext, correction };

  const currents = supply && addSupplyResults(context, supply);
  const bank = inputs.hasSection(bankSection) ? sizeBank(context) : undefined;
  const installation = getInstallation(correction, bank);
  const source = inputs.hasSection(transformerSection)
    ? resolveShortCircuitSource(context)
    : undefined;
  const stages = bank ? listStages(context, bank, source) : [];
  if (source) addTransformerResults(context, source, installation, stages);
  const savings = inputs.hasSection(savingsSection)
    ? addSavingsResults(context, installation)
    : undefined;

  addComparison(context, currents, bank);
  if (bank) addStageTable(context, stages, source);

  const { initial, target, compensationKvar } = correction;
  return builder.build({
    headline: {
      label: createMessage('powerFactor.load.compensation'),
      value: { value: compensationKvar, unit: 'kvar' },
      caption: createMessage('powerFactor.caption', {
        initial: { value: initial.powerFactor, limits: [target.powerFactor] },
        target: { value: target.powerFactor, style: 'exact' },
      }),
    },
    highlights: listHighlights(correction, bank, savings),
  });
}
