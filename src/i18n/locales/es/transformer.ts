import type { transformer as source } from '../en/transformer';

export const transformer: typeof source = {
  name: 'Transformador',
  summary: 'kVA, corriente y carga',
  rating: 'Potencia',
  ratedPower: 'Potencia nominal',
  ratedSecondaryCurrent: 'Corriente nominal del secundario',
  secondaryVoltage: 'Tensión secundaria',
  secondaryLineVoltage: 'Tensión secundaria entre fases',
  primaryVoltage: 'Tensión primaria',
  primaryLineVoltage: 'Tensión primaria entre fases',
  impedance: 'Impedancia',
  impedanceHint: '%Z o Ucc en la placa. Permite calcular la corriente de cortocircuito.',
  load: 'Carga',
  loadModes: {
    none: 'Ninguna',
    activePower: 'kW y FP',
  },
  loadCurrent: 'Corriente de carga en el secundario',
  secondaryFullLoadCurrent: 'Corriente secundaria a plena carga',
  primaryFullLoadCurrent: 'Corriente primaria a plena carga',
  caption: '{{system}}\u00A0· {{rating}}\u00A0· secundario\u00A0{{voltage}}',
  faultCurrent: 'Corriente de cortocircuito',
  loading: 'Índice de carga',
  spareCapacity: 'Capacidad disponible',
  loadOfRating: '{{load}} de {{rating}}',
  otherCurrents: 'Otras corrientes',
  warnings: {
    transformerOverloaded: {
      title: 'Sobrecarga: {{loading}} de la potencia nominal',
      body: 'La carga de {{load}} supera en {{excess}} los {{rating}} nominales y sobrecalienta el aislamiento. Reduzca la carga, corrija el factor de potencia o use un transformador mayor.',
    },
  },
  assumptions: {
    ratedVoltage:
      'El transformador trabaja a tensión nominal en la toma principal. No se consideran pérdidas ni corriente de magnetización.',
    infiniteSource:
      'La corriente de cortocircuito es simétrica, para una falla franca en bornes del secundario con fuente infinita y sin aporte de motores. Los motores y la tolerancia de la impedancia pueden aumentarla.',
    centerTapFault:
      'La falla abarca todo el devanado. En un secundario con toma central, una falla fase-neutro puede ser mayor.',
    noDerating:
      'El índice de carga compara los kVA con la placa, sin reducción por temperatura ambiente, altitud ni armónicos.',
    balancedLoad:
      'La carga está equilibrada. Una fase puede sobrecargarse aunque el total no supere la potencia nominal.',
  },
};
