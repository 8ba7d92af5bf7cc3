export const validation = {
  required: 'Enter a value.',
  choiceRequired: 'Choose one.',
  conductorRequired: 'Choose a conductor.',
  packRequired: 'Choose a cable pack.',
  tooManyConductors: 'Choose at most {{limit}} conductors.',
  unknownUnit: 'Choose a unit.',
  notNumeric: 'Enter a number, without units or letters.',
  ambiguousNumber: '{{text}} can be read two ways. Type {{groupedReading}} or {{decimalReading}}.',
  notInteger: 'Enter a whole number.',
  notPositive: 'Enter a value above 0.',
  belowMinimum: 'Enter at least {{limit}}.',
  aboveMaximum: 'Enter at most {{limit}}.',
  powerFactorRange: 'Power factor must be above 0 and at most 1.',
  powerFactorAsPercent: 'Power factor must be above 0 and at most 1. Did you mean {{suggestion}}?',
  impedancePerUnit:
    'That looks like a per-unit value. Enter it in percent: did you mean {{suggestion}}?',
  solvedValueTooLarge:
    'These inputs give {{value}}, above the limit of {{limit}}. Check the values and their units.',
};
