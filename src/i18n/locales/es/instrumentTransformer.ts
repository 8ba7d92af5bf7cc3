import type { instrumentTransformer as source } from '../en/instrumentTransformer';

export const instrumentTransformer: typeof source = {
  primary: 'Primario',
  secondary: 'Secundario',
  ratedPrimary: 'Primario nominal',
  ratedSecondary: 'Secundario nominal',
  measuredSecondary: 'Secundario medido',
  expected: 'Esperado',
  expectedSide: { primary: 'Primario esperado', secondary: 'Secundario esperado' },
  measured: 'Medido',
  tolerance: 'Tolerancia',
  ratio: 'Relación',
  ratioError: 'Error de relación',
  shareOfRating: '% del nominal',
  toleranceCaption: 'Tolerancia: ±{{tolerance}}',
  figureTitle: 'Respecto a la placa',
  figureNote: 'La marca es el valor nominal.',
  valueOfRating: '{{value}} de {{rating}}',
  captions: {
    primary: '{{nameplate}} con {{value}} en el primario',
    secondary: '{{nameplate}} con {{value}} en el secundario',
  },
  ratingsSwapped: {
    title: 'Los valores nominales parecen invertidos',
    body: 'La relación {{nameplate}} tiene un secundario mayor que el primario, algo poco común. Si la placa indica {{swapped}}, intercambie los valores y vuelva a calcular.',
  },
  assumptions: {
    fieldCheck:
      'El error de relación incluye el de ambos instrumentos y requiere lecturas simultáneas. Es una comprobación de campo, no un ensayo de clase de precisión.',
  },
  ct: {
    name: 'Relación de TC',
    summary: 'Corriente primaria y secundaria',
    primaryValue: 'Corriente primaria',
    secondaryValue: 'Corriente secundaria',
    ratingHint: 'En un TC de varias relaciones, use la toma conectada.',
    idealTransformer:
      'Se supone un TC ideal, con las espiras primarias de placa, sin saturación y con una carga secundaria que no supera la nominal.',
    ctOpenSecondary: {
      title: 'Nunca abra el secundario de un TC energizado',
      body: 'Puede alcanzar miles de voltios y causar la muerte. Cortocircuítelo en la bornera de pruebas antes de desconectar un medidor o un relé. El secundario de un TC energizado nunca debe quedar en circuito abierto, ni por un instante: también puede iniciar un arco y destruir el TC. No le instale fusibles y manténgalo a tierra en un solo punto.',
    },
    aboveRating: {
      title: '{{value}} supera el valor nominal de {{rating}}',
      body: 'La corriente primaria es el {{share}} de la nominal. El TC puede sobrecalentarse, o saturarse y medir de menos. Revise su factor térmico continuo o use una relación mayor.',
    },
    ratioErrorExceeded: {
      title: 'Error de relación del {{error}}, fuera de ±{{tolerance}}',
      body: 'La lectura del secundario es {{measured}} y debería ser {{expected}}. Revise la toma, el número de espiras primarias, la carga secundaria y que no quede puesto un puente de cortocircuito.',
    },
  },
  pt: {
    name: 'Relación de TP',
    summary: 'Tensión primaria y secundaria',
    primaryValue: 'Tensión primaria',
    secondaryValue: 'Tensión secundaria',
    ratingHint: 'Si la placa indica /√3, divida ambos valores o ninguno.',
    idealTransformer:
      'Se supone un TP ideal, con una carga secundaria que no supera la nominal. Los valores nominales y las lecturas tienen la misma base: todos entre fases o todos fase-neutro.',
    ptShortedSecondary: {
      title: 'Nunca cortocircuite el secundario de un TP',
      body: 'Puede quemarse o estallar en segundos. El secundario de un TP energizado nunca debe cortocircuitarse: manténgalo protegido con fusibles y a tierra en un solo punto. Aíslelo antes de aplicar una tensión de prueba, porque alimentar el secundario genera la tensión plena en el primario.',
    },
    aboveRating: {
      title: '{{value}} supera el valor nominal de {{rating}}',
      body: 'La tensión primaria es el {{share}} de la nominal. Compruebe que ambas sean entre fases o ambas fase-neutro, y compárela con el factor de tensión continuo de la placa.',
    },
    ratioErrorExceeded: {
      title: 'Error de relación del {{error}}, fuera de ±{{tolerance}}',
      body: 'La lectura del secundario es {{measured}} y debería ser {{expected}}. Revise la toma, los fusibles, la carga secundaria y que ambas lecturas sean entre fases o ambas fase-neutro.',
    },
  },
};
