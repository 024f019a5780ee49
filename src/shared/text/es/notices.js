export const notices = {
  notifications: {
    title: 'Notificaciones',
    off: 'Las notificaciones están desactivadas en este teléfono. Actívelas aquí o en los ajustes del teléfono para esta aplicación. Mientras tanto, los viajes se actualizan al abrirla.',
    turnOn: 'Activar notificaciones',
    unavailable:
      'Esta versión de la aplicación no puede mostrar notificaciones. Los viajes se actualizan al abrirla.',
    inBrowser:
      'Para recibir notificaciones, inicie sesión en la aplicación del teléfono y permítalas. Aquí, los viajes se actualizan al abrir esta página.',
    email: 'Por correo',
    bookingEmails: 'Confirmaciones y cambios',
    alwaysMailed:
      'Incluyen las novedades de su vuelo y el evento de calendario del viaje. Los correos sobre dinero llegan siempre, igual que el aviso si movemos o cancelamos un viaje.',
    alwaysPushed:
      'Siempre le avisamos si movemos una recogida o cambiamos de chófer, y antes de cobrar una espera o una no presentación.',
    when: 'Avisarme cuando',
    kinds: {
      confirmed: 'Se confirme un viaje',
      flight: 'Cambie mi vuelo',
      assigned: 'Se asigne un chófer',
      enRoute: 'El vehículo esté en camino',
      arrived: 'Llegue el vehículo',
      completed: 'Termine un viaje',
      cancelled: 'Se cancele un viaje',
      message: 'Me escriba el chófer',
      payment: 'Un pago requiera mi atención',
    },
  },
  chauffeurChanges: {
    NOBODY: 'Va a cambiar su chófer. Su viaje sigue reservado.',
    CHAUFFEUR: 'Su chófer ha cambiado. Ahora es {{name}}.',
    CAR: 'Su coche ha cambiado. {{name}} sigue siendo su chófer.',
  },
  messages: {
    title: 'Mensajes',
    empty: 'Aún no hay mensajes',
    forGuest: 'Para {{name}}',
    emptyHint: 'La central transmite los mensajes entre usted y su chófer.',
    field: 'Su mensaje',
    send: 'Enviar',
    limits:
      'Hasta {{length}} caracteres por mensaje, {{perMinute}} mensajes por minuto y {{perRide}} por viaje.',
    openUntil: 'Por si olvidó algo en el vehículo, esta conversación sigue abierta hasta el {{time}}.',
    from: { RIDER: 'Usted: {{text}}', CHAUFFEUR: 'Su chófer: {{text}}' },
    states: {
      WAITING: 'Se enviará cuando vuelva la conexión',
      LIMITED: 'Se enviará en un momento: han sido muchos en un minuto',
      SENT: 'Enviado',
      FAILED: 'No entregado',
    },
    discard: 'Eliminar',
    quickReplies: 'Respuestas rápidas',
    quick: {
      coming: 'Voy en camino',
      here: 'Estoy en el punto de recogida',
      where: '¿Dónde está?',
      late: 'Necesito cinco minutos más',
      lost: 'Olvidé algo en el vehículo',
      thanks: 'Gracias',
    },
  },
  mail: {
    answer: {
      subject: 'Su consulta sobre el viaje {{reference}}',
      asked: 'Usted escribió:',
      push: 'Le hemos respondido. Abra el aviso para leer la respuesta.',
    },
    entryRemoved: {
      subject: 'El viaje {{reference}} ya no está en su calendario',
      text: 'Este correo elimina el evento de calendario que enviamos a esta dirección.',
    },
    codes: {
      desk: {
        subject: 'Su código para el panel de Premium Car',
        lead: 'Su código para el panel es {{code}}.',
      },
      signIn: {
        subject: 'Su código para iniciar sesión en Premium Car',
        lead: 'Su código para iniciar sesión es {{code}}.',
      },
      email: {
        subject: 'Su código para cambiar su dirección de Premium Car',
        lead: 'Su código para confirmar esta dirección es {{code}}.',
      },
      deletion: {
        subject: 'Su código para eliminar su cuenta de Premium Car',
        lead: 'Su código para eliminar su cuenta es {{code}}.',
      },
      terms: 'Sirve una sola vez, durante {{minutes}} minutos. Si no lo ha pedido, ignore este correo.',
    },
    letters: {
      passkeyAdded: {
        subject: 'Se ha añadido una llave de acceso a su cuenta de Premium Car',
        text: 'Una nueva llave de acceso puede iniciar sesión en su cuenta.\n\nSi no la ha añadido usted, inicie sesión con un código por correo, elija Cerrar las demás sesiones en Perfil y conserve solo sus propias llaves.',
      },
      emailChanged: {
        subject: 'Su dirección de Premium Car ha cambiado',
        text: 'Su cuenta usa ahora {{email}} en lugar de esta dirección, y se ha cerrado la sesión en sus otros dispositivos.\n\nSi no ha sido usted, póngase en contacto con nosotros de inmediato. Encontrará cómo en Ayuda, en la pantalla de inicio de sesión.',
      },
      farewell: {
        subject: 'Su cuenta de Premium Car se está eliminando',
        text: 'Hemos recibido su solicitud de eliminar su cuenta. Se ha cerrado su sesión en todas partes y sus próximos viajes se han cancelado.\n\nLo que aún deba, incluidos los peajes de un viaje de las últimas 24 horas, se cobrará antes a su tarjeta. Sus datos se borrarán en un plazo de 30 días, salvo los importes que la ley nos obliga a conservar.',
      },
    },
    fact: '{{label}}: {{value}}',
    calendar: 'Coche a {{place}}',
    localTime: '{{time}}, hora local',
    minutes: '{{minutes}} minutos',
    notKnown: 'Sin determinar',
    meeting: 'Punto de encuentro',
    ride: {
      reference: 'Referencia de la reserva',
      receipt: 'Número de recibo',
      pickup: 'Recogida',
      dropoff: 'Destino',
      time: 'Hora',
      passenger: 'Pasajero',
      flight: 'Vuelo',
      vehicle: 'Clase',
      terminal: 'Terminal',
      sign: 'Nombre en el cartel',
      freeWaiting: 'Espera gratuita',
    },
  },
  notices: {
    forGuest: '{{name}}: {{title}}',
    booked: {
      title: 'Su viaje está reservado',
      price: 'El precio fijo es de {{total}} y se cobra después del viaje.',
      free: 'Puede cancelar gratis hasta el {{time}}, hora local.',
      freeToLanding:
        'Puede cancelar gratis hasta el {{time}}, hora local, o hasta que aterrice su vuelo si es más tarde.',
      follows: 'Seguimos el vuelo {{flight}} y la recogida se ajusta a él sin cargo.',
      unfollowed:
        'No estamos siguiendo el vuelo {{flight}}, así que la recogida se mantiene a esta hora salvo que lo encontremos. La espera no le cuesta nada.',
      CANCELLED: 'El vuelo {{flight}} figura como cancelado. Puede cancelar este viaje sin cargo.',
      DIVERTED: 'El vuelo {{flight}} ha sido desviado. Puede cancelar este viaje sin cargo.',
    },
    edited: { title: 'Su viaje se ha modificado' },
    receipt: { title: 'Su recibo', text: 'Hemos cobrado {{amount}} a su {{brand}} terminada en {{last4}}.' },
    waiting: {
      title: 'La espera gratuita termina en 5 minutos',
      text: 'Fin de la espera gratuita: {{time}}. Llame o escriba a su chófer si necesita más tiempo.',
    },
    flightMoved: {
      title: 'Su recogida se ha ajustado a su vuelo',
      text: 'El vuelo {{flight}} tiene una nueva hora de llegada, así que la recogida es ahora el {{time}}, hora local. El precio no cambia.',
    },
    flightCancelled: {
      title: 'Su vuelo figura como cancelado',
      text: 'El vuelo {{flight}} figura como cancelado. Su viaje sigue reservado y puede cancelarlo sin cargo.',
    },
    flightBack: {
      title: 'Su vuelo finalmente llegará',
      text: 'El vuelo {{flight}} vuelve a estar previsto y la recogida es el {{time}}, hora local. Cancelar sigue siendo gratis.',
    },
    flightDiverted: {
      title: 'Su vuelo ha sido desviado',
      text: 'El vuelo {{flight}} ha sido desviado. Su viaje sigue reservado y puede cancelarlo sin cargo.',
    },
    terminal: {
      title: 'Su punto de encuentro ha cambiado',
      text: 'El vuelo {{flight}} llega a {{place}} y su chófer le esperará allí.',
    },
    confirmed: {
      title: 'Su viaje está confirmado',
      text: 'La recogida es el {{time}}, en {{place}}.',
      soon: 'Estamos buscando un chófer cerca de {{place}}.',
    },
    assigned: {
      title: 'Su chófer está asignado',
      text: '{{chauffeur}} es su chófer. {{car}}, matrícula {{plate}}.',
    },
    newChauffeur: {
      title: 'Su chófer ha cambiado',
      text: 'Ahora su chófer es {{chauffeur}}. {{car}}, matrícula {{plate}}.',
    },
    newCar: {
      title: 'Su coche ha cambiado',
      text: '{{chauffeur}} irá en otro coche. {{car}}, matrícula {{plate}}.',
    },
    enRoute: {
      title: 'Su chófer está en camino',
      text: 'Su vehículo se dirige a {{place}}.',
    },
    arrived: {
      title: 'Su chófer ha llegado',
      text: '{{chauffeur}} le espera. {{car}}, matrícula {{plate}}.',
    },
    completed: {
      title: 'Su viaje ha finalizado',
      text: 'Gracias por viajar con nosotros.',
    },
    cancelled: {
      title: 'Su viaje se ha cancelado',
      fee: 'El cargo por cancelación es de {{fee}}.',
    },
    noShow: {
      title: 'Su chófer no pudo encontrarle',
      text: 'Su viaje se cerró por no presentarse.',
      fee: 'El cargo por no presentarse es de {{fee}}.',
    },
    notCharged: 'No se le ha cobrado nada y se libera cualquier retención en su tarjeta.',
    message: {
      title: 'Mensaje de su chófer',
    },
    declined: {
      title: 'Su viaje necesita otra tarjeta',
      open: 'No pudimos retener {{amount}} en su {{brand}} terminada en {{last4}}. Abra el viaje en la aplicación y elija otra tarjeta antes del {{time}}, hora local, o el viaje se cancelará sin cargo.',
      closed:
        'No pudimos cobrar {{amount}} a su {{brand}} terminada en {{last4}}. Abra el viaje en la aplicación y elija otra tarjeta.',
      assigned:
        'No pudimos retener {{amount}} en su {{brand}} terminada en {{last4}}. Abra el viaje en la aplicación y elija otra tarjeta ahora.',
    },
    authenticate: {
      title: 'Su banco necesita que confirme un pago',
      open: 'Su banco solo retendrá {{amount}} en su {{brand}} terminada en {{last4}} cuando usted lo confirme. Abra el viaje en la aplicación y confírmelo antes del {{time}}, hora local, o el viaje se cancelará sin cargo.',
      closed:
        'Su banco solo pagará {{amount}} con su {{brand}} terminada en {{last4}} cuando usted lo confirme. Abra el viaje en la aplicación y confírmelo.',
      assigned:
        'Su banco solo retendrá {{amount}} en su {{brand}} terminada en {{last4}} cuando usted lo confirme. Abra el viaje en la aplicación y confírmelo ahora.',
    },
    unassigned: {
      title: 'Su chófer va a cambiar',
      text: 'Su viaje sigue reservado. Le avisaremos de quién irá.',
    },
    moved: {
      title: 'Su hora de recogida ha cambiado',
      text: 'La recogida es ahora el {{time}}, hora local. El precio no cambia.',
    },
    refund: {
      title: 'Le hemos hecho un reembolso',
      text: 'Hemos devuelto {{amount}} a su {{brand}} terminada en {{last4}}. Su banco puede tardar unos días en reflejarlo.',
      anotherWay:
        'Su {{brand}} terminada en {{last4}} no admitió este reembolso, así que le hemos devuelto {{amount}} por otro medio.',
    },
    extras: {
      title: 'Se han añadido extras a su viaje',
      text: 'Hemos cobrado {{amount}} por peajes, espera o paradas adicionales a su {{brand}} terminada en {{last4}}.',
    },
    corrected: {
      title: 'Sus extras, corregidos',
      text: 'Hemos cobrado {{amount}} a su {{brand}} terminada en {{last4}}, en lugar del cargo que anulamos.',
    },
    voided: {
      title: 'Hemos corregido su recibo',
      text: 'Hemos anulado un cargo de {{amount}} antes de cobrarlo. Su banco puede seguir mostrándolo unos días.',
    },
    waived: {
      title: 'No tiene nada más que pagar',
      text: 'Hemos condonado lo que quedaba por pagar de este viaje.',
    },
    expiry: {
      title: 'Su tarjeta caduca antes de su viaje',
      text: 'Su {{brand}} terminada en {{last4}} caduca antes de este viaje. Abra el viaje en la aplicación y elija otra tarjeta.',
    },
  },
};
