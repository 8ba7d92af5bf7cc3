export const common = {
  listSeparator: ', ',
  today: 'Today',
  yesterday: 'Yesterday',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Retry',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  showMore: 'Show more',
  showLess: 'Show less',
  clearSearch: 'Clear search',
  disclaimer: {
    title: 'Disclaimer',
    text: 'This report documents inputs and results only. It is not approval, a stamp, inspection acceptance or a guarantee of compliance. Real work must be verified by a qualified professional against the governing code and conditions.',
  },
  groups: {
    power: 'Power',
    cables: 'Cables',
    transformers: 'Transformers',
    instrumentTransformers: 'Instrument transformers',
    powerQuality: 'Power quality',
    renewables: 'Renewables & storage',
    units: 'Units',
  },
  status: {
    pass: 'Within limits',
    warning: 'Needs attention',
    fail: 'Failed',
    notChecked: 'Not checked',
  },
  dataSource: {
    example: 'Example data',
    unverified: 'Unverified user data',
    none: 'Entered values only',
  },
  packDeleted: 'Pack deleted',
  materials: {
    Cu: 'Copper',
    Al: 'Aluminum',
  },
  result: {
    warnings: 'Warnings',
    checks: 'Checks',
    steps: 'How it was calculated',
    assumptions: 'Assumptions',
    conductorOptions: 'Conductors',
    limit: 'Limit {{limit}}',
  },
  triangle: {
    title: 'Power triangle',
    before: 'Before',
    after: 'After',
    capacitor: 'Capacitor',
    remaining: 'Remaining',
    apparent: 'Apparent',
    reactive: 'Reactive',
    description:
      'Power triangle: {{active}} active, {{reactive}} reactive and {{apparent}} apparent.',
    correctedDescription:
      'Power triangle at {{active}}: correction lowers reactive power from {{reactive}} to {{correctedReactive}}, and apparent power from {{apparent}} to {{correctedApparent}}.',
  },
  storageErrors: {
    diskFull: 'The phone is out of storage. Free some space and try again. Nothing was changed.',
    writeFailed: 'That could not be saved. Nothing was changed; try again.',
  },

  optional: '(optional)',
  launchErrors: {
    newerDatabase: {
      title: 'Update Kilovar to open your work',
      message: 'Your work was saved by a newer version of the app. It has not been changed.',
    },
    databaseUnavailable: {
      title: 'Your saved work could not be opened',
      message: 'Nothing has been deleted. Check that the phone has free storage, then try again.',
    },
  },
};
