export const sharing = {
  actions: { shareRide: 'Obteniendo el enlace…', stopSharing: 'Desactivando el enlace…' },
  share: {
    title: 'Compartir este viaje',
    isShared: 'Quien tenga el enlace puede seguirlo',
    shows:
      'Quien tenga el enlace verá el estado, la recogida, el nombre del chófer, el vehículo y dónde está. No verá el precio ni datos de contacto. El enlace caduca una hora después del viaje.',
    guest:
      'La central tiene este enlace para sus mensajes a {{name}}. Si deja de compartir, tampoco funcionará para esa persona.',
    submit: 'Compartir enlace',
    message: 'Siga este viaje:',
    copied: 'Enlace copiado.',
    copyByHand: 'Copie el enlace de arriba para enviarlo.',
    stop: 'Dejar de compartir',
    stopped: 'El enlace ya no funciona',
  },
  sharedRide: {
    title: 'Viaje en directo',
    hints: {
      REQUESTED: 'Este viaje se está confirmando.',
      CONFIRMED: 'Este viaje está reservado. El chófer aparecerá aquí.',
      ASSIGNED: 'El chófer se está preparando.',
      EN_ROUTE: 'El chófer va en camino.',
      ARRIVED: 'El chófer espera en el punto de recogida.',
      ON_BOARD: 'El viaje está en curso.',
      COMPLETED: 'El vehículo llegó al destino.',
      CANCELLED: 'Este viaje se canceló.',
      NO_SHOW: 'El chófer esperó, pero nadie subió al vehículo.',
    },
    pending: 'El chófer aparecerá aquí cuando se verifiquen sus antecedentes.',
    chauffeur: 'Chófer',
    away: {
      PICKUP: 'El vehículo está a {{distance}} de la recogida.',
      DROPOFF: 'El vehículo está a {{distance}} del destino.',
    },
    behind: 'Esta página no está al día. Reintentando…',
    reload: 'Vuelva a cargar la página para ver lo último.',
    ended: {
      title: 'Este enlace ya no funciona',
      hint: 'Un enlace caduca una hora después del viaje, o cuando se deja de compartir. Pida uno nuevo a quien hizo la reserva.',
    },
    busy: {
      title: 'Un momento',
      hint: 'Ahora no se puede mostrar el viaje. Esta página volverá a intentarlo.',
    },
  },
};
