import type { navigation as source } from '../en/navigation';

export const navigation: typeof source = {
  screenError: {
    title: 'No se pudo mostrar esta pantalla',
    message: 'Sus cálculos guardados no han cambiado. Vaya al inicio e inténtelo de nuevo.',
    action: 'Ir al inicio',
  },
};
