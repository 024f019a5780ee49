export const common = {
  problems: {
    TRY_AGAIN: 'No pudimos completarlo. Ya puede intentarlo de nuevo',
    OFFLINE: 'No pudimos conectar con el servicio. Compruebe su conexión y vuelva a intentarlo',
    ABORTED: 'Se interrumpió. Vuelva a intentarlo',
    OUTCOME_UNKNOWN: 'Aún no sabemos si se completó',
  },
  wait: {
    seconds_one: 'Demasiados intentos. Vuelva a intentarlo en {{count}} segundo',
    seconds_other: 'Demasiados intentos. Vuelva a intentarlo en {{count}} segundos',
    minutes_one: 'Demasiados intentos. Vuelva a intentarlo en {{count}} minuto',
    minutes_other: 'Demasiados intentos. Vuelva a intentarlo en {{count}} minutos',
    hours_one: 'Demasiados intentos. Vuelva a intentarlo en {{count}} hora',
    hours_other: 'Demasiados intentos. Vuelva a intentarlo en {{count}} horas',
  },
  unknown: {
    leave: 'Cerrar por ahora',
    checking: 'Comprobando si se completó…',
    overdue:
      'Aún no sabemos si se completó y seguimos intentándolo. Si sale, compruébelo cuando vuelva a tener conexión.',
  },
  app: { name: 'Premium Car Booking', sandbox: 'Pruebas', offline: 'Sin conexión. Reconectando…' },
  common: {
    back: 'Atrás',
    close: 'Cerrar',
    save: 'Guardar',
    remove: 'Eliminar',
    keep: 'Conservar',
    retry: 'Reintentar',
    loading: 'Cargando',
    notLoaded: 'No se pudo cargar',
    total: 'Total',
    optional: 'Opcional',
  },
  crash: {
    title: 'Algo salió mal',
    hint: 'No se pudo mostrar esta pantalla. Sus viajes no se ven afectados.',
    restart: 'Volver a empezar',
  },
  discard: {
    title: '¿Descartar los cambios?',
    body: 'Lo que escribió aquí no se ha guardado.',
    stay: 'Seguir editando',
    leave: 'Descartar',
  },
};
