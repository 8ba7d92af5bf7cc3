import type { settings as source } from '../en/settings';

export const settings: typeof source = {
  title: 'Ajustes',
  display: 'Pantalla',
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  units: 'Unidades',
  unitSystem: 'Sistema de unidades',
  unitSystems: {
    metric: 'Métrico',
    imperial: 'Imperial',
  },
  lengthUnit: 'Unidad de longitud',
  unitsNote:
    'Los campos vacíos usan estas unidades. El sistema métrico usa °C y mm²; el imperial, °F y AWG.',
  reports: 'Informes',
  paperSize: 'Tamaño de papel',
  paperSizes: {
    A4: 'A4',
    Letter: 'Carta',
  },
  preparedBy: 'Elaborado por',
  preparedByPlaceholder: 'Su nombre',
  about: 'Acerca de',
  version: 'Versión {{version}}',
  disclaimer: {
    title: 'Aviso legal',
    text: 'Kilovar solo documenta datos y resultados. Un resultado no es una aprobación, un sello profesional, un acta de inspección ni una garantía de cumplimiento. Un profesional habilitado debe verificar toda instalación real según la normativa y las condiciones aplicables. Kilovar no incluye tablas normativas sujetas a licencia.',
  },
  privacy: {
    title: 'Privacidad',
    text: 'Kilovar no usa cuentas, no se conecta a la red y no recopila nada. Sus datos permanecen en este teléfono salvo que usted los comparta. En Android, un resumen enviado a un reloj fuera del alcance de Bluetooth puede pasar, cifrado, por los Servicios de Google Play.',
  },
  backup: {
    title: 'Copia de seguridad',
    text: 'Si la copia de seguridad del teléfono está activada, incluye sus cálculos guardados. Si pierde el teléfono, solo podrá recuperarlos de esa copia.',
  },
};
