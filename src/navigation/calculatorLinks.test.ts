import { CALCULATORS } from '@/calculators/registry';

import { createCalculatorUrl, getLinkedStack } from './calculatorLinks';

test.each([
  'app://calc/voltage-drop',
  'kilovar://calc/voltage-drop',
  'kilovar:///calc/voltage-drop',
  'app://calc/voltage-drop/',
  'App://Calc/Voltage-Drop',
  'app://calc/voltage-drop?calculatorId=transformer',
  'app://calc/voltage-drop#result',
])('%s opens the calculator above Home', (url) => {
  expect(getLinkedStack(url)).toEqual([
    { name: 'Home' },
    { name: 'Calculator', params: { calculatorId: 'voltage-drop' } },
  ]);
});

test.each([
  'app://calc/unknown',
  'app://calc/',
  'app://calc/constructor',
  'app://calc/%E0%A4%A',
  'app://calc/voltage-drop/extra',
  'app://settings',
  'other://calc/voltage-drop',
  '',
])('"%s" opens Home', (url) => {
  expect(getLinkedStack(url)).toEqual([{ name: 'Home' }]);
});

test.each(CALCULATORS.map(({ id }) => id))('the published URL of %s opens it', (calculatorId) => {
  expect(getLinkedStack(createCalculatorUrl(calculatorId))[1].params).toEqual({ calculatorId });
});
