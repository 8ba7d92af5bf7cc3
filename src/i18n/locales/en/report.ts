export const report = {
  types: {
    calculation: 'Calculation report',
    project: 'Project report',
  },
  dateAndTime: '{{date}}, {{time}}',
  preparedBy: 'Prepared by {{name}}',
  project: 'Project: {{name}}',
  savedOn: 'Saved {{date}}',
  dataSourceLabel: 'Data source:',
  inputs: 'Inputs',
  conductorData: 'Conductor data',
  sourceNote: 'Source: {{note}}',
  screeningNote:
    'Conductors screened: {{total}}. Within all limits: {{passing}}. Listed here, as the closest to the result: {{listed}}.',
  summary: 'Summary',
  columns: {
    calculation: 'Calculation',
    result: 'Result',
    status: 'Status',
    dataSource: 'Data source',
  },
  changed: {
    badge: 'Differs from saved',
    title: 'This result differs from the saved one',
    body: 'It was recalculated from the saved inputs with this version of Kilovar, and at least one value or finding changed. The saved result was {{savedValue}}.',
  },
  omitted: {
    badge: 'Not included',
    title_one: '{{count}} calculation could not be included',
    title_other: '{{count}} calculations could not be included',
    body: 'The summary gives the title and the reason.',
  },
  omissionReasons: {
    unreadable: 'The saved data cannot be read.',
    unknownCalculator: 'This version of Kilovar does not have its calculator.',
    invalidInputs: 'Its inputs are no longer valid.',
  },
  exportPdf: 'Export PDF',
  preview: {
    title: 'Report preview',
    share: 'Share',
    print: 'Print',
    changeTitle: 'Change the title',
    reportTitle: 'Report title',
    titleNote: 'The title heads the report and names its file.',
    preparing: 'Preparing the report',
    progress: '{{completed}} of {{total}} calculations',
    goBack: 'Go back',
    exportErrors: {
      share: 'The PDF could not be shared. Check that the phone has free storage, then try again.',
      print:
        'The PDF could not be printed. Check the printer and the phone’s free storage, then try again.',
    },
    problems: {
      failed: {
        title: 'The report could not be prepared',
        message: 'Your inputs and saved work have not changed. Try again.',
      },
      missing: {
        title: 'This is no longer in your saved work',
        message: 'It was deleted. Go back and choose another calculation or project.',
      },
      empty: {
        title: 'Nothing to report yet',
        message: 'Save a calculation to this project, then export it.',
      },
      tooLarge: {
        title: 'This project is too large for one PDF',
        message:
          'One report holds up to {{limit}} calculations. Move some to another project, then export each.',
      },
      unreadable: {
        title: 'This calculation cannot be read',
        message: 'Its saved data is damaged. Enter it again to export it.',
      },
      unknownCalculator: {
        title: 'Update Kilovar to export this',
        message: 'It was made with a calculator that this version does not have.',
      },
      invalidInputs: {
        title: 'These inputs are no longer valid',
        message: 'Open the calculation, correct the marked fields and export it again.',
      },
    },
  },
};
