import type { cables as source } from '../en/cables';

export const cables: typeof source = {
  examplePack: {
    name: 'Catálogo de ejemplo',
    sourceNote:
      'Solo ilustrativo; no procede de ninguna tabla normativa. La resistencia se calcula con la resistividad a 75 °C más un 2 % por cableado. La reactancia es un valor nominal de 0,1 Ω/km. La ampacidad es una estimación deliberadamente baja. Use sus propios datos en trabajos reales.',
  },
};
