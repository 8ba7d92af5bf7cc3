import type { common as source } from '../en/common';

export const common: typeof source = {
  listSeparator: ', ',
  labelSeparator: ': ',
  today: 'Hoy',
  yesterday: 'Ayer',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  done: 'Listo',
  save: 'Guardar',
  delete: 'Eliminar',
  discardQuestion: '¿Descartar lo escrito?',
  deleteQuestion: '¿Eliminar «{{name}}»?',
  duplicate: 'Duplicar',
  preCheck: 'Comprobación previa según placa',
  undo: 'Deshacer',
  retry: 'Reintentar',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
  showMore: 'Ver más',
  showLess: 'Ver menos',
  clearSearch: 'Borrar búsqueda',
  disclaimer: {
    title: 'Aviso legal',
    text: 'Este informe solo documenta datos y resultados. No es una aprobación, un sello profesional, un acta de inspección ni una garantía de cumplimiento. Un profesional habilitado debe verificar toda instalación real según la normativa y las condiciones aplicables.',
  },
  groups: {
    power: 'Potencia',
    cables: 'Cables',
    transformers: 'Transformadores',
    instrumentTransformers: 'Transformadores de medida',
    powerQuality: 'Calidad de energía',
    renewables: 'Renovables y baterías',
    units: 'Unidades',
  },
  status: {
    pass: 'Dentro de límites',
    warning: 'Requiere atención',
    fail: 'Fuera de límites',
    notChecked: 'Sin comprobar',
  },
  dataSource: {
    example: 'Datos de ejemplo',
    unverified: 'Datos sin verificar',
    none: 'Datos introducidos',
  },
  packDeleted: 'Catálogo eliminado',
  materials: {
    Cu: 'Cobre',
    Al: 'Aluminio',
  },
  result: {
    warnings: 'Advertencias',
    checks: 'Comprobaciones',
    steps: 'Cómo se calculó',
    assumptions: 'Supuestos',
    conductorOptions: 'Conductores',
    limit: 'Límite: {{limit}}',
  },
  triangle: {
    title: 'Triángulo de potencias',
    active: 'Activa',
    before: 'Antes',
    after: 'Después',
    capacitor: 'Capacitor',
    remaining: 'Restante',
    apparent: 'Aparente',
    reactive: 'Reactiva',
    description:
      'Triángulo de potencias: {{active}} de activa, {{reactive}} de reactiva y {{apparent}} de aparente.',
    correctedDescription:
      'Triángulo de potencias con {{active}}: la corrección reduce la reactiva de {{reactive}} a {{correctedReactive}} y la aparente de {{apparent}} a {{correctedApparent}}.',
  },
  storageErrors: {
    diskFull:
      'El almacenamiento del teléfono está lleno. Libere espacio e inténtelo de nuevo. No se cambió nada.',
    writeFailed: 'No se pudo guardar. No se cambió nada; inténtelo de nuevo.',
  },

  optional: '(opcional)',
  launchErrors: {
    newerDatabase: {
      title: 'Actualice Kilovar para abrir sus cálculos',
      message:
        'Sus cálculos se guardaron con una versión más reciente de la aplicación. No se han modificado.',
    },
    databaseUnavailable: {
      title: 'No se pudieron abrir sus cálculos guardados',
      message:
        'No se ha eliminado nada. Compruebe que el teléfono tenga espacio libre e inténtelo de nuevo.',
    },
  },
};
