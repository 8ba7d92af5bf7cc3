import type { watch as source } from '../en/watch';

export const watch: typeof source = {
  send: 'Enviar al reloj',
  outcomes: {
    sent: 'Enviado. Abra Kilovar en el reloj.',
    'no-watch': 'No se encontró ningún reloj. Vincule uno con este teléfono y manténgalo cerca.',
    'not-installed': 'Kilovar aún no está en su reloj. Instálelo y vuelva a enviar.',
    failed: 'No se pudo enviar. Compruebe que Bluetooth esté activado e inténtelo de nuevo.',
  },
  moreWarnings_one: '{{count}} advertencia más en el teléfono',
  moreWarnings_other: '{{count}} advertencias más en el teléfono',
};
