import type { validation as source } from '../en/validation';

export const validation: typeof source = {
  required: 'Introduzca un valor.',
  choiceRequired: 'Elija una opción.',
  conductorRequired: 'Elija un conductor.',
  packRequired: 'Elija un catálogo de cables.',
  tooManyConductors: 'Elija como máximo {{limit}} conductores.',
  unknownUnit: 'Elija una unidad.',
  notNumeric: 'Introduzca un número, sin unidades ni letras.',
  ambiguousNumber:
    '{{text}} puede leerse de dos formas. Escriba {{groupedReading}} o {{decimalReading}}.',
  notInteger: 'Introduzca un número entero.',
  notPositive: 'Introduzca un valor mayor que 0.',
  belowMinimum: 'El mínimo es {{limit}}.',
  aboveMaximum: 'El máximo es {{limit}}.',
  powerFactorRange: 'El factor de potencia debe ser mayor que 0 y como máximo 1.',
  powerFactorAsPercent:
    'El factor de potencia debe ser mayor que 0 y como máximo 1. ¿Quiso decir {{suggestion}}?',
  impedancePerUnit:
    'Parece un valor por unidad. Introdúzcalo en porcentaje: ¿quiso decir {{suggestion}}?',
  solvedValueTooLarge:
    'Estos datos dan {{value}}, por encima del límite de {{limit}}. Revise los valores y sus unidades.',
};
