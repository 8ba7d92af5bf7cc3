import type { CalculatorDefinition } from '../core/definition';
import { calculateResult } from './calculateResult';
import { sections } from './fields';

export const batteryPcs: CalculatorDefinition = {
  id: 'battery-pcs',
  group: 'renewables',
  icon: 'battery-charging-outline',
  nameKey: 'batteryPcs.name',
  summaryKey: 'batteryPcs.summary',
  aliases: [
    ...['BESS', 'ESS', 'PCS', 'batteries', 'storage', 'energy storage', 'battery inverter', 'LFP'],
    ...['power conversion system', 'SAE', 'baterías', 'almacenamiento', 'acumulador'],
    ...['储能', '电池', '变流器', '电池簇', '直流电压范围'],
  ],
  sections,
  exampleValues: {
    batteryMinimumVoltage: '672',
    batteryMaximumVoltage: '876',
    batteryPower: '107',
    pcsMinimumVoltage: '600',
    pcsMaximumVoltage: '950',
    pcsPower: '100',
    efficiencyPercent: '97.5',
  },
  calculateResult,
};
