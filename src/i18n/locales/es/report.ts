import type { report as source } from '../en/report';

export const report: typeof source = {
  types: {
    calculation: 'Informe de cálculo',
    project: 'Informe de proyecto',
  },
  dateAndTime: '{{date}}, {{time}}',
  preparedBy: 'Elaborado por {{name}}',
  project: 'Proyecto: {{name}}',
  savedOn: 'Guardado el {{date}}',
  dataSourceLabel: 'Origen de los datos:',
  inputs: 'Datos de entrada',
  conductorData: 'Datos de los conductores',
  sourceNote: 'Fuente: {{note}}',
  screeningNote:
    'Conductores evaluados: {{total}}. Dentro de todos los límites: {{passing}}. Mostrados aquí, por ser los más próximos al resultado: {{listed}}.',
  summary: 'Resumen',
  columns: {
    calculation: 'Cálculo',
    result: 'Resultado',
    status: 'Estado',
    dataSource: 'Origen de los datos',
  },
  changed: {
    badge: 'Resultado distinto',
    title: 'Este resultado difiere del guardado',
    body: 'Se recalculó a partir de los datos guardados con esta versión de Kilovar y cambió al menos un valor o una conclusión. El resultado guardado era {{savedValue}}.',
  },
  omitted: {
    badge: 'No incluido',
    title_one: 'No se pudo incluir {{count}} cálculo',
    title_other: 'No se pudieron incluir {{count}} cálculos',
    body: 'El resumen indica el título y el motivo.',
  },
  omissionReasons: {
    unreadable: 'No se pueden leer los datos guardados.',
    unknownCalculator: 'Esta versión de Kilovar no incluye esa calculadora.',
    invalidInputs: 'Sus datos de entrada ya no son válidos.',
  },
  exportPdf: 'Exportar PDF',
  preview: {
    title: 'Vista previa',
    share: 'Compartir',
    print: 'Imprimir',
    changeTitle: 'Cambiar el título',
    reportTitle: 'Título del informe',
    titleNote: 'El título encabeza el informe y da nombre al archivo.',
    preparing: 'Preparando el informe',
    progress: '{{completed}} de {{total}} cálculos',
    goBack: 'Volver',
    exportErrors: {
      share:
        'No se pudo compartir el PDF. Compruebe que el teléfono tenga espacio libre e inténtelo de nuevo.',
      print:
        'No se pudo imprimir el PDF. Compruebe la impresora y el espacio libre del teléfono e inténtelo de nuevo.',
    },
    problems: {
      failed: {
        title: 'No se pudo preparar el informe',
        message: 'Sus datos y sus cálculos guardados no han cambiado. Inténtelo de nuevo.',
      },
      missing: {
        title: 'Este elemento ya no existe',
        message: 'Se eliminó. Vuelva y elija otro cálculo o proyecto.',
      },
      empty: {
        title: 'Aún no hay nada para el informe',
        message: 'Guarde un cálculo en este proyecto y luego expórtelo.',
      },
      tooLarge: {
        title: 'El proyecto es demasiado grande para un solo PDF',
        message:
          'Un informe admite hasta {{limit}} cálculos. Mueva algunos a otro proyecto y exporte cada uno.',
      },
      unreadable: {
        title: 'No se puede leer este cálculo',
        message: 'Sus datos guardados están dañados. Introdúzcalo de nuevo para exportarlo.',
      },
      unknownCalculator: {
        title: 'Actualice Kilovar para exportarlo',
        message: 'Se hizo con una calculadora que esta versión no tiene.',
      },
      invalidInputs: {
        title: 'Estos datos ya no son válidos',
        message: 'Abra el cálculo, corrija los campos marcados y vuelva a exportarlo.',
      },
    },
  },
};
