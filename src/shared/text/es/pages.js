export const pages = {
  pages: {
    languageName: 'Español',
    languages: 'Idioma',
    tooMany: 'Demasiados intentos. Vuelva a intentarlo {{when}}',
  },
  deletionPage: {
    title: 'Elimine su cuenta',
    intro:
      'No necesita la aplicación. Le enviamos un código por correo y le mostramos qué supone la eliminación antes de cambiar nada.',
    noSuchPage: 'Esa página no existe. Para eliminar su cuenta, empiece aquí.',
    continue: 'Continuar',
    otherAddress: 'Usar otra dirección',
    noAccountTitle: 'No hay ninguna cuenta',
    noAccount: 'Ninguna cuenta usa {{email}}, así que no hay nada que eliminar.',
    account: 'Se eliminará la cuenta de {{email}}.',
    doneTitle: 'Eliminación solicitada',
    done: 'Sus datos se borrarán en un plazo de 30 días, y un correo se lo confirmará.',
  },
};
