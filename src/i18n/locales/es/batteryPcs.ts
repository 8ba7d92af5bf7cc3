import type { batteryPcs as source } from '../en/batteryPcs';

export const batteryPcs: typeof source = {
  name: 'Batería y PCS',
  summary: 'Rango de tensión y potencia',
  usableWindow: 'Rango CC útil',
  voltageWindow: 'Rango de tensión',
  mismatch: 'Incompatible',
  usableMinimum: 'Tensión mínima común',
  usableMaximum: 'Tensión máxima común',
  dcPower: 'Potencia CC necesaria',
  peakCurrent: 'Corriente CC máxima',
  fields: {
    batteryMinimumVoltage: 'Mín. de la batería',
    batteryMaximumVoltage: 'Máx. de la batería',
    batteryPower: 'Potencia de la batería',
    batteryPowerHint: 'Potencia de descarga continua, no la capacidad en kWh.',
    pcsMinimumVoltage: 'Mín. CC del PCS',
    pcsMaximumVoltage: 'Máx. CC del PCS',
    pcsPower: 'Potencia CA del PCS',
    efficiency: 'Eficiencia del PCS',
  },
  checks: {
    battery: {
      minimum: 'Tensión mínima de la batería',
      maximum: 'Tensión máxima de la batería',
    },
    pcs: {
      minimum: 'Mínimo del PCS: {{limit}}',
      maximum: 'Máximo del PCS: {{limit}}',
    },
    batteryRating: 'Máximo de la batería: {{limit}}',
  },
  figure: {
    title: 'Rangos de tensión CC',
    battery: 'Batería',
    pcs: 'PCS',
    note: 'Las marcas son los límites del PCS. La batería debe quedar entre ellas.',
  },
  errors: {
    minimumAboveMaximum:
      'El mínimo supera el máximo de {{limit}}. Compruebe que no estén invertidos.',
    efficiencyAsFraction: 'Introduzca la eficiencia en porcentaje. ¿Quiso decir {{suggestion}}?',
  },
  warnings: {
    noVoltageOverlap: {
      title: 'Los rangos de tensión no se solapan',
      body: 'La batería trabaja a {{batteryRange}} y el PCS a {{pcsRange}}. No los conecte. Cambie el número de módulos en serie o elija otro PCS.',
    },
    batteryVoltageTooHigh: {
      title: 'Los {{value}} de la batería superan los {{limit}} del PCS',
      body: 'Totalmente cargada, la batería puede dañar el PCS. Use menos módulos en serie o elija un PCS que admita al menos {{value}}.',
    },
    capacityOutOfReach: {
      title: 'La capacidad por debajo de {{limit}} no se aprovecha',
      body: 'El PCS se detiene a {{limit}}, pero la batería se descarga hasta {{value}}. Consulte la capacidad perdida en su curva de descarga o elija un PCS con un mínimo más bajo.',
    },
    batteryPowerExceeded: {
      title: 'El PCS exige más de los {{limit}} de la batería',
      body: 'A plena potencia el PCS consume {{value}}, lo que puede disparar la protección de la batería. Limite su potencia en los ajustes o añada cadenas de baterías en paralelo.',
    },
  },
  assumptions: {
    nameplatePreCheck:
      'Es una comprobación previa con datos de placa, no un diseño. No considera límites de corriente CC, recarga, reducción por temperatura, protecciones ni comunicación con el BMS.',
    lossless:
      'Se supone una eficiencia del {{efficiency}}. Las pérdidas reales aumentan la potencia y la corriente CC; introduzca el valor de la ficha técnica.',
    efficiency: 'El PCS descarga con una eficiencia constante del {{efficiency}}.',
    fullPower:
      'La corriente máxima corresponde a la plena potencia del PCS y a la tensión mínima común. Algunos convertidores reducen su potencia a esa tensión.',
  },
};
