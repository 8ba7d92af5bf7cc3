import type { powerFactor as source } from '../en/powerFactor';

export const powerFactor: typeof source = {
  name: 'Corrección del factor de potencia',
  summary: 'Capacitores, resonancia y amortización',
  abbreviation: 'FP',
  tableHeading: '{{label}} ({{unit}})',
  caption: 'Eleva el FP de {{initial}} a\u00A0{{target}}',
  summaries: {
    stageSize: 'Escalones de\u00A0{{value}}',
    detuning: 'Reactor de\u00A0{{value}}',
    impedance: 'Z\u00A0{{value}}',
    rate: 'Precio\u00A0{{value}}',
    cost: 'Inversión\u00A0{{value}}',
  },
  highlights: {
    bank: 'Banco',
    achievedPowerFactor: 'FP con banco',
  },
  comparison: {
    title: 'Antes y después',
    quantity: 'Magnitud',
    target: 'Objetivo',
    withBank: 'Con banco',
    note: 'Alcanzar el objetivo libera {{capacity}} y reduce un {{losses}} las pérdidas I²R aguas arriba.',
  },
  load: {
    mode: 'Datos de la carga',
    modes: {
      activePower: 'kW y FP',
      utilityBill: 'Factura',
      measured: 'V, A y FP',
      apparentPower: 'kVA y FP',
      reactivePower: 'kW y kvar',
    },
    activeEnergy: 'Energía activa',
    activeEnergyHint: 'Use el mes con el factor de potencia más bajo.',
    reactiveEnergy: 'Energía reactiva',
    peakDemand: 'Demanda máxima',
    operatingHours: 'Horas de operación',
    operatingHoursHint:
      'Horas con carga en el periodo facturado. No hacen falta si indica la demanda máxima.',
    initialPowerFactor: 'FP actual',
    bankOffHint: 'Con el banco desconectado.',
    targetPowerFactor: 'FP objetivo',
    averagePower: 'Potencia activa media',
    initialApparentPower: 'Potencia aparente actual',
    initialReactivePower: 'Potencia reactiva actual',
    targetReactivePower: 'Potencia reactiva con el FP objetivo',
    targetApparentPower: 'Potencia aparente con el FP objetivo',
    compensation: 'Compensación necesaria',
    releasedCapacity: 'Capacidad liberada',
    lossReduction: 'Reducción de pérdidas',
  },
  supply: {
    title: 'Suministro',
    description: 'Corrientes y capacitancia',
    frequency: 'Frecuencia',
    detailsTitle: 'Capacitores para {{compensation}}',
    initialCurrent: 'Corriente de línea actual',
    targetCurrent: 'Corriente de línea con el FP objetivo',
    capacitorCurrent: 'Corriente de los capacitores',
    capacitance: 'Capacitancia',
    starCapacitance: 'Capacitancia por fase, estrella',
    deltaCapacitance: 'Capacitancia por fase, triángulo',
  },
  bank: {
    title: 'Banco de capacitores',
    description: 'Escalones y reactores',
    stageSize: 'Potencia por escalón',
    stageCount: 'Escalones instalados',
    stageCountHint:
      'Para revisar un banco existente. Indique el FP actual con el banco desconectado.',
    detuning: 'Reactor de rechazo',
    detuningSuggestion: 'Este campo es un porcentaje.',
    minimumLoad: 'Carga mínima',
    minimumLoadHint: 'Para detectar sobrecompensación de noche o los fines de semana.',
    capacitorVoltage: 'Tensión nominal del capacitor',
    capacitorVoltageHint:
      'Si indica tensión o frecuencia nominal, la potencia por escalón es la de la placa del capacitor. Si no, es la que entrega en esta red.',
    capacitorFrequency: 'Frecuencia nominal del capacitor',
    stages_one: '{{count}} escalón',
    stages_other: '{{count}} escalones',
    leading: '{{powerFactor}} cap.',
    detuningRatio: 'Factor de desintonía',
    stageOutput: 'Potencia entregada por escalón',
    requiredStageCount: 'Escalones necesarios',
    bankOutput: 'Potencia del banco',
    achievedReactivePower: 'Potencia reactiva con el banco',
    achievedApparentPower: 'Potencia aparente con el banco',
    achievedPowerFactor: 'Factor de potencia con el banco',
    achievedCurrent: 'Corriente de línea con el banco',
    bankCurrent: 'Corriente del banco',
    conductorCurrent: 'Corriente de diseño (135 %)',
    tuningOrder: 'Orden de sintonía',
    tuningFrequency: 'Frecuencia de sintonía',
    terminalVoltage: 'Tensión en bornes del capacitor',
    minimumReactivePower: 'Potencia reactiva con carga mínima',
    minimumLoadStageCount: 'Máximo de escalones con carga mínima',
    keepNoStage:
      'Ningún escalón puede quedar conectado: desconecte todo el banco con esa carga o use escalones menores.',
    keepStages_one:
      'Puede quedar conectado {{count}} escalón como máximo; desconecte el resto automáticamente.',
    keepStages_other:
      'Pueden quedar conectados {{count}} escalones como máximo; desconecte el resto automáticamente.',
  },
  stageTable: {
    title: 'El banco, escalón por escalón',
    inService: 'En servicio',
    order: 'Orden reson.',
    orderAtMost: 'Orden, a lo sumo',
    output: 'Potencia entregada',
    stepLabel: '{{quantity}} con {{stages}}',
    note: 'Más abajo se desarrolla el cálculo de la primera fila, la última y las cercanas a una resonancia. Las demás usan las mismas fórmulas.',
  },
  harmonics: {
    title: 'Transformador y armónicos',
    description: 'Riesgo de resonancia',
    rating: 'Potencia del transformador',
    impedance: 'Impedancia del transformador',
    upstreamPower: 'Potencia de cortocircuito de la red',
    upstreamPowerHint:
      'La facilita la compañía eléctrica. Sin ella, el orden de resonancia real es menor que el mostrado.',
    nonlinearLoad: 'Carga no lineal',
    nonlinearLoadHint: 'Variadores, rectificadores, UPS e iluminación LED.',
    shortCircuitPower: 'Potencia de cortocircuito',
    order: 'Orden de resonancia',
    fullOrder: 'Orden de resonancia con todo conectado',
    voltageRise: 'Elevación de tensión',
    riseUnknown:
      'La elevación real es mayor. Indique la potencia de cortocircuito de la red para compararla con el límite orientativo del {{limit}}.',
    riseGuidance: 'Límite orientativo: {{limit}}',
    initialLoading: 'Índice de carga actual',
    correctedLoading: 'Índice de carga final',
    ordinals: {
      h3: '3',
      h5: '5',
      h7: '7',
      h11: '11',
      h13: '13',
    },
    and: '{{first}} y {{last}}',
    singleOrder: 'en el orden {{order}} con {{inService}}',
    orderRange: 'en los órdenes {{firstOrder}} a {{order}} con {{firstStageCount}} a {{inService}}',
    advice:
      'La resonancia amplifica las corrientes armónicas y puede destruir los capacitores. Mida los armónicos en la instalación y considere reactores de rechazo del 7 %, o del 14 % si hay tercer armónico.',
    thirdAdvice:
      'La resonancia cerca del orden 3 es normal con reactores de hasta el 7 %. Solo importa si hay tercer armónico; en ese caso use reactores del 14 %.',
    nearHarmonic: 'Cerca del armónico {{harmonic}} (±½)',
    tunedBelowThird: 'El reactor está sintonizado por debajo del tercer armónico',
    clearOfHarmonics: 'Lejos de los órdenes 3, 5, 7, 11 y 13',
    upstreamNeeded:
      'El orden real es menor. Indique la potencia de cortocircuito de la red para comprobarlo.',
  },
  guidance: {
    title: 'Criterios habituales',
    bankShare: 'Capacitores respecto al transformador',
    switching: 'Maniobra',
    automaticBank: 'Automática',
    fixedBank: 'Fija o automática',
    nonlinearShare: 'Carga no lineal respecto al transformador',
    capacitorType: 'Tipo de capacitor',
    standardCapacitors: 'Estándar',
    overratedCapacitors: 'Reforzado',
    detunedCapacitors: 'Con reactor de rechazo',
    harmonicFilters: 'Requiere estudio de filtros',
  },
  savings: {
    title: 'Ahorro',
    description: 'Amortización según su tarifa',
    tariffType: 'Tarifa',
    tariffs: {
      kvaDemand: {
        name: 'Demanda en kVA',
        description: 'Un cargo mensual por cada kVA',
        rate: 'Precio mensual por kVA',
      },
      adjustedDemand: {
        name: 'Demanda en kW ajustada',
        description: 'Los kW facturados suben si el FP baja de un umbral',
        rate: 'Precio mensual por kW',
      },
      excessReactiveEnergy: {
        name: 'Exceso de energía reactiva',
        description: 'Un cargo por cada kvarh sobre el límite; requiere la factura eléctrica',
        rate: 'Precio por kvarh',
      },
    },
    rate: 'Precio',
    threshold: 'FP umbral',
    thresholdHint: 'La tarifa aplica un recargo por debajo de este factor de potencia.',
    installedCost: 'Inversión total',
    installedCostHint: 'Equipo e instalación, en la misma moneda que el precio.',
    initialCharge: 'Cargo mensual actual',
    correctedCharge: 'Cargo mensual final',
    monthlySaving: 'Ahorro mensual',
    yearlySaving: 'Ahorro anual',
    payback: 'Amortización',
    paybackInMonths: 'Amortización, en meses',
    months_one: '{{months}} mes',
    months_other: '{{months}} meses',
    thresholdAlreadyMet:
      'El FP actual de {{powerFactor}} ya alcanza el umbral de {{threshold}}, así que no hay recargo que eliminar. Revise el umbral de su tarifa.',
    bankTooLarge:
      'El banco deja un FP capacitivo igual o peor que el inductivo actual, así que el cargo no baja. Use menos escalones o escalones menores.',
    bankTooSmall:
      'La corrección es demasiado pequeña para cambiar el cargo. Suba el objetivo o use un banco mayor.',
  },
  errors: {
    noCorrectionNeeded:
      'El FP actual de {{powerFactor}} ya alcanza este objetivo, así que no hace falta corregirlo.',
    leadingLoad:
      'Un valor negativo indica una carga capacitiva, que los capacitores empeorarían. Introduzca el valor inductivo.',
    tooManyStages:
      'Para {{compensation}} harían falta {{stageCount}} escalones y el límite es {{limit}}. Introduzca una potencia por escalón mayor.',
    minimumLoadAboveLoad: 'La carga mínima no puede superar la carga de {{load}}.',
    tariffNeedsBill:
      'Esta tarifa necesita su consumo de energía. Elija «Factura» arriba u otra tarifa.',
  },
  warnings: {
    leadingPowerFactor: {
      title: 'El banco completo sobrecompensa',
      body: 'El banco entrega {{bank}} y la carga consume {{load}}, así que el FP pasa a {{powerFactor}} capacitivo. Eso eleva la tensión y puede penalizarse. Use menos escalones o escalones menores.',
    },
    targetNotReached: {
      title: 'El banco no alcanza el objetivo',
      body: 'El banco entrega {{bank}} de los {{compensation}} necesarios, así que el FP llega a {{powerFactor}} en vez de {{target}}. Añada escalones o deje vacío «Escalones instalados» para dimensionar un banco nuevo.',
    },
    capacitorOvervoltage: {
      title: 'Tensión del capacitor superior a la nominal',
      body: 'Los capacitores trabajan a {{voltage}} y su tensión nominal es {{rating}}, lo que acorta su vida. Elija una tensión nominal superior a {{voltage}}, con margen para armónicos y variaciones de la red.',
    },
    leadingAtMinimumLoad: {
      title: 'Sobrecompensación con carga mínima',
      body: 'Con {{minimumLoad}} la instalación consume {{load}}, menos que los {{bank}} del banco. {{advice}}',
    },
    harmonicResonance: {
      title: 'Resonancia cerca de armónicos de orden {{harmonics}}',
      body: '{{advice}} Los capacitores resuenan {{resonances}}.',
    },
    voltageRise: {
      title: 'Elevación de tensión excesiva',
      body: 'Con todos los capacitores conectados, la elevación de tensión es {{rise}}; el límite orientativo es del {{limit}}. Conéctelos por escalones según la carga y revise la toma del transformador.',
    },
    transformerOverloaded: {
      title: 'Transformador sobrecargado tras la corrección',
      body: 'La carga pasa del {{before}} al {{after}} de la potencia nominal. Reduzca la carga, acerque el FP a 1 o use un transformador mayor.',
    },
    overloadedWithoutCapacitors: {
      title: 'Transformador sobrecargado sin los capacitores',
      body: 'La corrección baja la carga del {{before}} al {{after}}, pero la sobrecarga vuelve si los capacitores se desconectan. Prevea qué cargas desconectar si se dispara su protección.',
    },
    noSaving: {
      title: 'Sin ahorro no hay amortización',
      body: '{{reason}}',
    },
    demandTooLow: {
      title: 'Revise la demanda máxima',
      body: 'Consumir {{energy}} con un máximo de {{demand}} lleva más de dos meses. Si la factura no abarca tanto, la demanda o la energía tiene un error y la compensación no es correcta.',
    },
    billLongerThanMonth: {
      title: 'La factura abarca más de un mes',
      body: 'Un mes tiene como máximo 744 h y usted indicó {{hours}}, así que el ahorro mensual está sobrestimado. Introduzca la energía y las horas de un mes.',
    },
  },
  assumptions: {
    displacementOnly:
      'Los capacitores solo corrigen el factor de desplazamiento, no la distorsión por armónicos.',
    storedCharge:
      'Los capacitores conservan una carga peligrosa tras desconectarse. Espere a que se descarguen y verifique la ausencia de tensión antes de tocarlos.',
    generatorSupply:
      'Desconecte los capacitores cuando la instalación se alimente de un generador: una carga capacitiva puede causar sobretensión.',
    steadyLoad: 'La carga es estable e inductiva, y la corrección no cambia su potencia activa.',
    balancedLoad: 'Las tres fases están equilibradas y la tensión es entre fases.',
    averagePowerFactorAtPeak:
      'Se supone que el factor de potencia medio de la factura se mantiene en la demanda máxima.',
    averageLoad:
      'La carga es la media de las horas de operación. Se supone que el factor de potencia medio de la factura se mantiene en la demanda máxima, cuando hacen falta más kvar.',
    deliveredStageSize:
      'La potencia por escalón es la que entrega en esta red, incluido el reactor si lo hay.',
    nameplateStageSize:
      'La potencia por escalón es la de la placa del capacitor a {{voltage}} y {{frequency}}.',
    existingBank: 'El factor de potencia actual es el que hay con el banco instalado desconectado.',
    conductorSizing:
      'Criterio habitual: los conductores se dimensionan para el 135 % de la corriente del banco. Algunas normas piden el 150 %.',
    reactorVoltage:
      'El reactor eleva la tensión del capacitor por encima de la de la red, y los armónicos se suman. Tenga en cuenta ambos efectos al elegir los capacitores.',
    minimumLoadPowerFactor: 'La carga mínima tiene el factor de potencia actual.',
    infiniteSource:
      'Se supone que la red aguas arriba del transformador no tiene impedancia. Los órdenes de resonancia reales son menores y la elevación de tensión es mayor.',
    resonanceScreening:
      'Como criterio habitual, se señala la resonancia a medio orden o menos de los armónicos 3, 5, 7, 11 o 13. Motores, cables y otros capacitores la desplazan, así que esto no sustituye un estudio de armónicos.',
    automaticBank:
      'Criterio habitual: use un banco automático si los capacitores superan el 15 % de la potencia del transformador.',
    fixedBank:
      'Criterio habitual: un banco fijo sirve hasta el 15 % de la potencia del transformador, si no sobrecompensa con poca carga.',
    standardCapacitors:
      'Criterio habitual: los capacitores estándar sirven con una carga no lineal de hasta el 15 % de la potencia del transformador.',
    overratedCapacitors:
      'Criterio habitual: use capacitores reforzados con una carga no lineal del 15 al 25 % de la potencia del transformador.',
    detunedCapacitors:
      'Criterio habitual: use reactores de rechazo con una carga no lineal del 25 al 50 % de la potencia del transformador.',
    harmonicFilters:
      'Criterio habitual: una carga no lineal superior al 50 % de la potencia del transformador requiere un estudio de filtros de armónicos.',
    simplePayback:
      'Todos los meses se facturan con esta carga y este precio. El ahorro no incluye intereses, mantenimiento, impuestos ni cambios en las pérdidas.',
    monthlyBill:
      'La factura abarca un mes y el factor de potencia corregido se mantiene todo el mes.',
    leadingIsBilled:
      'El banco completo queda conectado y un factor de potencia capacitivo se factura igual que uno inductivo del mismo valor.',
  },
};
