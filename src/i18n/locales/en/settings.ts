export const settings = {
  title: 'Settings',
  display: 'Display',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  units: 'Units',
  unitSystem: 'Unit system',
  unitSystems: {
    metric: 'Metric',
    imperial: 'Imperial',
  },
  lengthUnit: 'Length unit',
  unitsNote: 'Empty fields start in these units. Metric uses °C and mm²; imperial uses °F and AWG.',
  reports: 'Reports',
  paperSize: 'Paper size',
  paperSizes: {
    A4: 'A4',
    Letter: 'Letter',
  },
  preparedBy: 'Prepared by',
  preparedByPlaceholder: 'Name or company',
  about: 'About',
  version: 'Version {{version}}',
  disclaimer: {
    title: 'Disclaimer',
    text: 'Kilovar documents inputs and results only. A result is not approval, a stamp, inspection acceptance or a guarantee of compliance. Real work must be verified by a qualified professional against the governing code and conditions. No licensed code tables are included.',
  },
  privacy: {
    title: 'Privacy',
    text: 'Kilovar has no account, makes no network requests and collects nothing. Your work stays on this phone unless you share it. On Android, a summary sent to a watch that is out of Bluetooth range may pass, encrypted, through Google Play services.',
  },
  backup: {
    title: 'Backup',
    text: 'Your saved work is included in your phone’s backup, if that is turned on. Kilovar keeps no other copy.',
  },
};
