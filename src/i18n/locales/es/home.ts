import type { home as source } from '../en/home';

export const home: typeof source = {
  savedWork: 'Cálculos guardados',
  searchLabel: 'Buscar calculadoras',
  searchPlaceholder: 'Buscar: cdt, trafo, FP…',
  noMatchTitle: 'No se encontraron calculadoras',
  noMatchMessage: 'Pruebe con una palabra más corta o con una abreviatura, como cdt o FP.',
  showAll: 'Ver todas las calculadoras',
};
