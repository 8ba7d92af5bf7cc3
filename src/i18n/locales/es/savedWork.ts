import type { savedWork as source } from '../en/savedWork';

export const savedWork: typeof source = {
  searchLabel: 'Buscar en los cálculos guardados',
  searchPlaceholder: 'Título, proyecto, valor…',
  projectSearchPlaceholder: 'Nombre o notas…',
  segments: {
    history: 'Historial',
    favorites: 'Favoritos',
    projects: 'Proyectos',
  },
  empty: {
    history: {
      title: 'Guarde un cálculo para verlo aquí',
      message: 'Podrá abrirlo de nuevo con todos sus datos.',
    },
    favorites: {
      title: 'Aún no hay favoritos',
      message: 'Active «Favorito» al guardar o toque ••• en un cálculo del historial.',
    },
    projects: {
      title: 'Reúna los cálculos de cada obra',
      message: 'Un proyecto agrupa cálculos y los exporta en un solo PDF.',
    },
    project: {
      title: 'Aún no hay cálculos',
      message: 'Elija este proyecto al guardar o mueva aquí un cálculo desde el historial.',
    },
  },
  noMatch: {
    history: {
      title: 'No se encontraron cálculos',
      message: 'Use menos palabras, o busque un valor como 480 o el texto de una advertencia.',
    },
    favorites: {
      title: 'No se encontraron favoritos',
      message: 'Solo se buscó en los favoritos. Puede haber coincidencias en el historial.',
    },
    projects: {
      title: 'No se encontraron proyectos',
      message: 'Los proyectos se buscan por su nombre y sus notas.',
    },
  },
  showAll: 'Ver todo',
  searchHistory: 'Buscar en el historial',
  openCalculator: 'Abrir una calculadora',
  lastSaved: 'Último guardado',
  dayAndTime: '{{day}}, {{time}}',
  noProject: 'Sin proyecto',
  favorite: 'Favorito',
  warningCount_one: '{{count}} advertencia',
  warningCount_other: '{{count}} advertencias',
  failedCheckCount_one: '{{count}} fuera de límites',
  failedCheckCount_other: '{{count}} fuera de límites',
  calculationCount_one: '{{count}} cálculo',
  calculationCount_other: '{{count}} cálculos',
  form: {
    title: 'Título',
    project: 'Proyecto',
    none: 'Ninguno',
    newProject: 'Nuevo proyecto',
    findProject: 'Buscar un proyecto',
    projectName: 'Nombre del proyecto',
    notes: 'Notas',
    titleRequired: 'Introduzca un título.',
    nameRequired: 'Introduzca un nombre para el proyecto.',
    nameTaken: 'Ya hay otro proyecto con este nombre.',
    tooLong: 'Use como máximo {{maximum}} caracteres.',
  },
  save: {
    title: 'Guardar cálculo',
    update: 'Actualizar',
    saveAsNew: 'Guardar como nuevo',
    alreadySaved: '«{{title}}» tiene los mismos datos.',
    saved: 'Guardado en el historial',
    savedToProject: 'Guardado en «{{project}}»',
    updated: 'Cálculo actualizado',
  },
  actions: {
    of: 'Acciones de «{{title}}»',
    rename: 'Cambiar el título',
    move: 'Mover a un proyecto',
    confirmMove: 'Mover',
    addFavorite: 'Añadir a favoritos',
    removeFavorite: 'Quitar de favoritos',
    copySuffix: ' (copia)',
    renamed: 'Título cambiado',
    moved: 'Cálculo movido',
    favoriteAdded: 'Añadido a favoritos',
    favoriteRemoved: 'Quitado de favoritos',
    duplicated: 'Copia creada',
    deleted: 'Cálculo eliminado',
  },
  record: {
    title: 'Cálculo guardado',
    saved: 'Guardado',
    goToResult: 'Ir al resultado',
    edited: 'Editado',
    changed: {
      title: 'El resultado cambió desde que se guardó',
      message:
        'Esta versión de Kilovar calcula estos datos de otra forma. Revise el resultado y toque «Guardar» y luego «Actualizar» para conservarlo.',
      savedValue: 'Al guardar: {{value}}',
      sameValue: 'Ahora: {{value}}, pero cambian otros valores o comprobaciones',
      currentValue: 'Ahora: {{value}}',
    },
    invalidInputs: {
      title: 'Estos datos ya no son válidos',
      message: 'El resultado guardado no cambia. Toque «Calcular» para ver qué dato debe revisar.',
    },
    missing: {
      title: 'Este cálculo se eliminó',
      message: 'Los demás cálculos guardados no cambian.',
    },
    unreadable: {
      badge: 'Ilegible',
      title: 'No se puede leer este cálculo',
      message:
        'Los datos de «{{title}}» están dañados. Puede eliminar este cálculo; los demás no se ven afectados.',
    },
    unknownCalculator: {
      badge: 'Actualice Kilovar',
      title: 'Actualice Kilovar para abrir este cálculo',
      message:
        '«{{title}}» se hizo con una calculadora que esta versión no tiene. Su resultado guardado es {{value}}.',
    },
  },
  project: {
    edit: 'Editar proyecto',
    create: 'Crear proyecto',
    addNotes: 'Añadir notas',
    calculations: 'Cálculos',
    counts: {
      calculations_one: 'Cálculo',
      calculations_other: 'Cálculos',
      failedChecks_one: 'Fuera de límites',
      failedChecks_other: 'Fuera de límites',
      warnings_one: 'Advertencia',
      warnings_other: 'Advertencias',
    },
    exportAll: 'Exportar todo en un PDF',
    delete: 'Eliminar proyecto',
    deleteEmptyMessage: 'El proyecto no tiene cálculos. Se eliminará junto con sus notas.',
    deleteMessage_one:
      'Se eliminarán el proyecto y sus notas. Quedará {{count}} cálculo en el historial, sin proyecto.',
    deleteMessage_other:
      'Se eliminarán el proyecto y sus notas. Los {{count}} cálculos seguirán en el historial, sin proyecto.',
    deleted: 'Proyecto eliminado',
    missing: {
      title: 'Este proyecto se eliminó',
      message: 'Sus cálculos siguen en el historial.',
    },
  },
};
