import type { CalculatorDefinition } from '../core/definition';
import { bankSection } from './bank/fields';
import { calculateResult } from './calculateResult';
import { transformerSection } from './harmonics/fields';
import { loadSection } from './load/fields';
import { savingsSection } from './savings/fields';
import { supplySection } from './supply/fields';

export const powerFactorCorrection: CalculatorDefinition = {
  id: 'power-factor-correction',
  group: 'powerQuality',
  icon: 'pulse-outline',
  nameKey: 'powerFactor.name',
  summaryKey: 'powerFactor.summary',
  aliases: [
    ...['PF', 'PFC', 'APFC', 'kvar', 'cap bank', 'capacitor', 'cos phi', 'cos φ'],
    ...['reactive power', 'harmonics', 'resonance', 'detuning reactor', 'payback'],
    ...['FP', 'fdp', 'cos fi', 'coseno de phi', 'reactiva', 'armónicos', 'resonancia'],
    ...['banco de capacitores', 'batería de condensadores'],
    ...['无功', '功率因数', '力率', '力调', '电容柜', '电容器', '千乏', '谐波', '谐振', 'wgbc'],
  ],
  sections: [loadSection, supplySection, bankSection, transformerSection, savingsSection],
  exampleValues: {
    activePower: '500',
    initialPowerFactor: '0.78',
    targetPowerFactor: '0.95',
    hasSupply: true,
    phaseCount: '3',
    voltage: '480',
    frequency: '60',
    hasBank: true,
    stageSize: '50',
    hasTransformer: true,
    transformerRating: '1000',
    transformerImpedancePercent: '5.75',
    hasSavings: true,
    tariffType: 'kvaDemand',
    tariffRate: '12',
    installedCost: '15000',
  },
  calculateResult,
};
