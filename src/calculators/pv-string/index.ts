import type { CalculatorDefinition } from '../core/definition';
import { calculateResult } from './calculateResult';
import { sections } from './fields';

export const pvString: CalculatorDefinition = {
  id: 'pv-string',
  group: 'renewables',
  icon: 'sunny-outline',
  nameKey: 'pvString.name',
  summaryKey: 'pvString.summary',
  aliases: [
    ...['PV', 'solar', 'solar panels', 'photovoltaic', 'string sizing', 'inverter', 'modules'],
    ...['Voc', 'Vmp', 'Isc', 'MPPT'],
    ...['FV', 'fotovoltaica', 'fotovoltaico', 'paneles solares', 'placas solares', 'inversor'],
    ...['光伏', '组串', '太阳能', '逆变器', '开路电压', '组件'],
  ],
  sections,
  exampleValues: {
    moduleVoc: '49.5',
    moduleImp: '13.1',
    moduleCount: '10',
    vocCoefficient: '-0.28',
    minimumTemperature: '-20',
    inverterMaximumVoltage: '600',
    mpptMaximumCurrent: '16',
  },
  calculateResult,
};
