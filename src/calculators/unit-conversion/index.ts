import type { CalculatorDefinition } from '../core/definition';
import { calculateResult } from './calculateResult';
import { fields } from './fields';

export const unitConversion: CalculatorDefinition = {
  id: 'unit-conversion',
  group: 'units',
  icon: 'repeat-outline',
  nameKey: 'unitConversion.name',
  summaryKey: 'unitConversion.summary',
  aliases: [
    ...['convert', 'converter', 'AWG', 'MCM', 'kcmil', 'mm2', 'AWG to mm2', 'hp', 'horsepower'],
    ...['hp to kW', 'kW to hp', 'BTU', 'Celsius', 'Fahrenheit', 'temperature', 'torque', 'Nm'],
    ...['psi', 'pressure', 'feet', 'meters', 'length', 'weight', 'ohms'],
    ...['conversor', 'convertir', 'CV', 'caballos', 'temperatura', 'par de apriete', 'presión'],
    ...['换算', '转换', '马力', '线规', '温度', '扭矩', '压力', '英制'],
  ],
  sections: [{ fields }],
  exampleValues: { quantity: 'power', fromUnit: 'hp', toUnit: 'kW', value: '50' },
  calculateResult,
};
