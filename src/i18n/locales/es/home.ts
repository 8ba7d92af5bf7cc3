import type { home as source } from '../en/home';

export const home: typeof source = {
  savedWork: 'Trabajo guardado',
  cablePacks: 'Catálogos de cables',
  searchLabel: 'Buscar calculadoras',
  searchPlaceholder: 'Buscar: cdt, trafo, FP…',
  noMatchTitle: 'Ninguna calculadora coincide',
  noMatchMessage: 'Pruebe con una palabra más corta o con una abreviatura, como cdt o FP.',
  showAll: 'Ver todas las calculadoras',
};
