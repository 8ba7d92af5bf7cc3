import type { cables as source } from '../en/cables';

export const cables: typeof source = {
  examplePack: {
    name: 'Catálogo de ejemplo',
    sourceNote:
      'Solo ilustrativo; no procede de ninguna tabla normativa. La resistencia se calcula con la resistividad a 75 °C más un 2 % por el trenzado. La reactancia es un valor típico, igual para todos los calibres. La ampacidad es una estimación deliberadamente baja. Use sus propios datos en trabajos reales.',
  },
  voltageDrop: {
    name: 'Caída de tensión',
    summary: 'Caída, pérdidas y longitud máxima',
    run: 'Circuito',
    dropInVolts: 'Caída',
    atLoad: 'En la carga',
    loadVoltage: 'Tensión en la carga',
    powerLoss: 'Pérdidas',
    longestRun: 'Longitud máxima',
    longestRunWithinLimits: 'Longitud máx. dentro de límites',
  },
  cableSizing: {
    name: 'Selección de cable',
    summary: 'Sección mínima por ampacidad y caída',
    criteria: {
      ampacity: 'Criterio: ampacidad',
      drop: 'Criterio: caída de tensión',
      both: 'Criterios: ampacidad y caída',
      missingData: 'Faltan datos de una sección menor',
      smallestListed: 'No hay una sección menor en la lista',
    },
  },
  evFeeder: {
    name: 'Alimentador de VE',
    summary: 'Conductores para cargadores',
    chargerCurrent: 'Corriente por cargador',
    chargerCurrentHint:
      'La corriente de entrada CA que indica la placa de un cargador, no la del interruptor ni la de salida CC.',
    chargerCount: 'N.º de cargadores',
    conductors: 'Conductores a comparar',
    chargers_one: 'Cargador de {{current}}',
    chargers_other: '{{count}} cargadores de {{current}}',
  },
  installationSection: 'Instalación y límites',
  fields: {
    length: 'Longitud (solo ida)',
    parallelSetCount: 'Conductores por fase',
    deratingFactor: 'Factor de corrección',
    upstreamDropPercent: 'Caída aguas arriba',
    branchLimitPercent: 'Límite del tramo',
    totalLimitPercent: 'Límite total',
    continuousLoadFactor: 'Factor de carga continua',
  },
  summaries: {
    branchLimit: 'Caída del\u00A0tramo\u00A0≤\u00A0{{value}}',
    totalLimit: 'Total\u00A0≤\u00A0{{value}}',
    continuousLoadFactor: 'Carga continua\u00A0×\u00A0{{value}}',
  },
  hints: {
    deratingFactor:
      'Multiplica la ampacidad. Incluya en él la temperatura ambiente y el agrupamiento.',
    upstreamDropPercent: 'La que ya se produce entre la fuente y el inicio de este tramo.',
    limits:
      'Un 3 % en el tramo y un 5 % en total son valores orientativos. Use los límites de su proyecto.',
    continuousLoadFactor:
      'Es un supuesto que puede cambiar; en cargas continuas se suele añadir un 25 %. Solo afecta a la ampacidad.',
  },
  errors: {
    factorAsPercent: 'Introduzca un factor, no un porcentaje. ¿Quiso decir {{suggestion}}?',
    dropExceedsSupply:
      'La caída sería el {{totalDrop}} de la tensión de alimentación y no llegaría nada a la carga. Revise la longitud, la corriente y el conductor.',
  },
  conductor: 'Conductor',
  pack: 'Catálogo de cables',
  sourceNote: 'Fuente',
  area: 'Sección',
  resistance: 'Resistencia',
  reactance: 'Reactancia',
  ampacity: 'Ampacidad',
  usableAmpacity: 'Ampacidad corregida',
  ampacityMargin: 'Margen de ampacidad',
  designCurrent: 'Corriente de diseño',
  drop: 'Caída de tensión',
  totalDrop: 'Caída total',
  totalWithUpstream:
    'Las caídas aguas arriba ({{upstreamDrop}}) y en este tramo ({{drop}}) suman {{totalDrop}}',
  totalWithoutUpstream: 'Solo en este tramo la caída ya es de {{drop}}',
  shortDrop: 'Caída',
  shortMargin: 'Margen',
  notGiven: 'Sin dato',
  unknown: 'Sin dato',
  oneWay: '{{length}}\u00A0de\u00A0ida',
  parallelSets: '{{setCount}}\u00A0conductores por fase',
  labelWithConductor: '{{label}}\u00A0· {{conductor}}',
  smallestToPass: 'Sección mínima',
  verdict: {
    nonePasses: 'Ninguna basta',
    noneConfirmed: 'Sin confirmar',
    nearest:
      'Todas las opciones superan algún límite. Estas cifras son de la más próxima, {{conductor}}.',
    ampacityMissing:
      '{{conductor}} no tiene ampacidad, así que no se comprobó su corriente. Añádala en Catálogos de cables.',
    reactanceMissing:
      '{{conductor}} no tiene reactancia, así que su caída es solo un mínimo. Añádala en Catálogos de cables.',
  },
  load: {
    title: 'Carga',
    loadCurrent: 'Corriente de carga',
  },
  options: {
    gaugeNote: 'Si la barra pasa de la marca, supera el límite.',
    showAll: 'Ver los {{total}} conductores',
    all: 'Todos los conductores',
  },
  status: {
    failsAmpacity: 'Ampacidad insuficiente',
    dropExceedsSupply: 'Caída mayor que la tensión',
    branchDropExceeded: 'Caída mayor del {{limit}}',
    totalDropExceeded: 'Total mayor del {{limit}}',
    ampacityMissing: 'Falta la ampacidad',
    reactanceMissing: 'Falta la reactancia',
  },
  checks: {
    branchDrop: 'Caída del tramo',
    ampacity: 'Carga y ampacidad',
    guidanceLimit: 'Límite orientativo: {{limit}}',
    ampacityLimit: 'Ampacidad corregida: {{limit}}',
    ampacityMissing: 'El catálogo no indica la ampacidad',
  },
  steps: {
    resistiveDrop: 'Caída sin reactancia (como mínimo)',
    dropPercent: 'Caída en porcentaje',
    allowedDrop: 'Caída disponible para este tramo',
    requiredSetCount: 'Conductores por fase necesarios',
  },
  advice: {
    largerConductor: 'Pruebe una sección mayor que {{conductor}}.',
    parallelSets:
      'Pruebe una sección mayor, o al menos {{setCount}} conductores de {{conductor}} por fase con un factor de corrección por agrupamiento.',
  },
  warnings: {
    ampacityExceeded: {
      title: 'Ampacidad superada en {{excess}}',
      body: 'El conductor {{conductor}} tiene una ampacidad corregida de {{ampacity}}, pero se necesitan {{current}} y podría sobrecalentarse. Elija una sección mayor.',
    },
    branchDropExceeded: {
      title: 'La caída de tensión supera el {{limit}}',
      body: 'Elija una sección mayor o acorte el tramo. Con {{conductor}} la caída del tramo es de {{drop}}, frente a un límite orientativo del {{limit}}.',
    },
    totalDropExceeded: {
      title: 'La caída total supera el {{limit}}',
      body: 'Use secciones mayores o tramos más cortos. {{breakdown}}, frente a un límite total orientativo del {{limit}}.',
    },
    approximationInvalid: {
      title: 'La fórmula no es fiable por encima del {{limit}}',
      body: 'Con una caída de {{drop}} la aproximación deja de valer y la carga no tomará la corriente indicada. Revise la longitud y su unidad, o elija una sección mayor.',
    },
    dropExceedsSupply: {
      title: 'No llegaría tensión a la carga',
      body: 'Con {{conductor}} la caída sería el {{totalDrop}} de la tensión de alimentación. Revise la longitud, la corriente y sus unidades.',
    },
    reactanceMissing: {
      title: 'La caída real es mayor',
      body: 'El catálogo no indica la reactancia de {{conductor}}. Con un factor de potencia de {{powerFactor}} la caída es {{drop}}, y puede ser mucho mayor en secciones grandes. Añada la reactancia y calcule de nuevo.',
    },
    noConductorPasses: {
      title: 'Ningún conductor queda dentro de límites',
      body: '{{advice}}',
    },
    resistanceTooLow: {
      title: 'Revise la resistencia',
      body: '{{resistance}} es menos de lo posible para {{conductor}}, así que la caída mostrada es demasiado baja. Revise el valor y su unidad, Ω/km o Ω/kft, en Catálogos de cables.',
    },
    noDropAllowance: {
      title: 'La caída aguas arriba agota el límite',
      body: 'El {{upstreamDrop}} aguas arriba ya agota el límite total del {{limit}}, así que ninguna sección basta. Reduzca primero esa caída.',
    },
  },
  assumptions: {
    continuousLoad:
      'La ampacidad se comprueba con {{designCurrent}}, la corriente de carga × {{factor}}. Ese factor es un supuesto que puede cambiar. La caída se calcula con la corriente de carga, {{loadCurrent}}.',
    simultaneousCharging:
      'Todos los cargadores funcionan a plena corriente a la vez, al final del tramo y en las mismas fases, sin gestión de carga.',
    balancedLoad:
      'La carga es equilibrada e inductiva y está al final del tramo. La tensión y la caída son entre fases.',
    twoWireCircuit:
      'La carga es inductiva y está al final del tramo. El factor 2 incluye un conductor de retorno de igual sección.',
    packValues:
      'La resistencia y la reactancia se usan tal como figuran en el catálogo, sin corrección por temperatura.',
    guidanceLimits:
      'Los límites del {{branchLimit}} en el tramo y del {{totalLimit}} en total son solo orientativos; la normativa aplicable puede diferir.',
    upstreamDrop:
      'La tensión indicada es la de la fuente, antes de la caída aguas arriba. Todos los porcentajes se refieren a ella.',
    equalSets:
      'Los conductores en paralelo son idénticos y se reparten la corriente por igual. Su agrupamiento solo cuenta a través del factor de corrección.',
    screeningOnly:
      'No se comprueban la capacidad de cortocircuito, la protección contra sobrecorriente, los límites de los bornes ni el arranque de motores.',
  },
};
