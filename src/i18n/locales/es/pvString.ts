import type { pvString as source } from '../en/pvString';

export const pvString: typeof source = {
  name: 'Cadena fotovoltaica',
  summary: 'Módulos y límites del inversor',
  layout_one: '{{count}} módulo',
  layout_other: '{{count}} módulos en serie',
  fields: {
    moduleVoc: 'Voc del módulo',
    moduleImp: 'Imp del módulo',
    moduleCount: 'Módulos en serie',
    stringCount: 'Cadenas por MPPT',
    temperatureCorrectionMode: 'Corrección por frío',
    coefficientMode: 'Coeficiente',
    factorMode: 'Factor',
    vocCoefficient: 'Coeficiente de Voc',
    minimumTemperature: 'Temperatura mínima',
    coldFactor: 'Factor de corrección por frío',
    inverterMaximumVoltage: 'Tensión CC máx. del inversor',
    mpptMaximumCurrent: 'Corriente máx. por MPPT',
    moduleIsc: 'Isc del módulo',
    mpptMaximumShortCircuitCurrent: 'Isc máx. por MPPT',
    iscFactor: 'Factor de irradiancia',
    moduleVmp: 'Vmp del módulo',
    mpptMinimumVoltage: 'Tensión MPPT mín.',
    vmpCoefficient: 'Coeficiente de Vmp',
    maximumCellTemperature: 'Temperatura máx. de celda',
  },
  hints: {
    vocCoefficient: 'El coeficiente es negativo: use la tecla ±.',
    coldFactor: 'Según el fabricante o su normativa, para la temperatura mínima del sitio.',
    iscFactor: 'Se suele añadir un 25 % por si la irradiancia supera la de ensayo.',
    vmpCoefficient: 'Si no figura el coeficiente de Vmp, use el de Pmax como aproximación.',
    maximumCellTemperature: 'A pleno sol, las celdas superan con mucho la temperatura del aire.',
    shortCircuitSection: 'Isc frente al límite de la entrada',
    hotVoltageSection: 'Vmp frente al mínimo del MPPT',
  },
  checks: {
    coldVoltage: 'Tensión de cadena con frío',
    inputCurrent: 'Corriente de entrada',
    shortCircuitCurrent: 'Corriente de cortocircuito',
    hotVoltage: 'Tensión de cadena con calor',
  },
  limits: {
    maximum: 'Máximo: {{limit}}',
    minimum: 'Mínimo: {{limit}}',
  },
  highlights: {
    maximumModuleCount: 'Máx. módulos',
    coldModuleVoc: 'Voc con frío',
  },
  steps: {
    coldModuleVoc: 'Voc del módulo con frío',
    maximumModuleCount: 'Máximo de módulos en serie',
    hotModuleVmp: 'Vmp del módulo con calor',
    minimumModuleCount: 'Mínimo de módulos en serie',
  },
  warnings: {
    coldVoltageExceeded: {
      title: 'Con frío, la tensión supera los {{limit}} del inversor',
      body: '{{remedy}} En una mañana fría esta cadena alcanza {{value}}, lo que puede destruir el inversor.',
    },
    inputCurrentExceeded: {
      title: 'La corriente de entrada supera los {{limit}} del MPPT',
      body: 'La entrada recibiría {{value}}, por lo que el inversor limitaría la producción o se desconectaría. Conecte menos cadenas a esta entrada o elija un inversor con más corriente de entrada.',
    },
    shortCircuitCurrentExceeded: {
      title: 'La corriente de cortocircuito supera los {{limit}} de la entrada',
      body: 'Las cadenas pueden aportar {{value}} a una falla, lo que puede dañar la entrada. Conecte menos cadenas o elija un inversor que admita más corriente de cortocircuito.',
    },
    hotVoltageTooLow: {
      title: 'Con calor, la tensión no llega a los {{limit}} del MPPT',
      body: '{{remedy}} En un día caluroso esta cadena baja a {{value}} y el inversor pierde producción o se detiene.',
    },
  },
  remedies: {
    shortenString_one: 'Use solo {{count}} módulo por cadena.',
    shortenString_other: 'Use como máximo {{count}} módulos en serie.',
    changeInverter: 'Un solo módulo ya supera el límite: elija otro módulo u otro inversor.',
    lengthenString: 'Use al menos {{minimum}} módulos en serie y como máximo {{maximum}}.',
    noCountFits:
      'Ningún número de módulos sirve: el calor exige al menos {{minimum}} en serie y el frío limita a {{maximum}}. Elija otro módulo u otro inversor.',
  },
  errors: {
    coefficientPositive:
      'El coeficiente es negativo, porque la tensión sube con el frío. ¿Quiso decir {{suggestion}}?',
    coefficientAsFraction: 'Parece una fracción, no %/°C. ¿Quiso decir {{suggestion}}?',
    coefficientOfCurrent:
      'Parece el coeficiente de Isc. Introduzca el de tensión, que es negativo.',
    coefficientInMillivolts:
      'Parece estar en mV/°C. Divídalo entre la tensión del módulo y luego entre 10 para obtener %/°C.',
    coefficientRange: 'Introduzca un valor entre {{minimum}} y {{maximum}} %/°C.',
    temperatureAboveReference:
      'Introduzca la mínima del sitio, como máximo 25 °C (77 °F). Revise el signo y la unidad.',
    iscBelowImp: 'Isc no puede ser menor que Imp. Compruebe que no estén invertidas.',
    vmpAboveVoc: 'Vmp no puede ser mayor que Voc. Compruebe que no estén invertidas.',
    minimumAboveMaximum: 'El mínimo del MPPT no puede superar la tensión CC máxima del inversor.',
  },
  assumptions: {
    nameplatePreCheck:
      'Es una comprobación previa con datos de placa, no un diseño. No considera la tensión máxima de sistema del módulo, fusibles, cables, sombras ni ganancia bifacial.',
    linearCoefficient:
      'Voc varía linealmente desde su valor a 25 °C, y al amanecer las celdas están tan frías como el aire.',
    enteredFactor:
      'El factor de corrección por frío se usa tal como se introdujo y debe cubrir la temperatura mínima del sitio.',
    identicalStrings:
      'Todas las cadenas son iguales y comparten una entrada MPPT. La corriente es la de condiciones estándar de ensayo.',
    iscFactor: 'Isc se multiplica por {{factor}} por si la irradiancia supera la de ensayo.',
    shortCircuitNotChecked: 'No se comprobó la corriente de cortocircuito.',
    hotVoltageNotChecked: 'No se comprobó la tensión mínima del MPPT.',
  },
};
