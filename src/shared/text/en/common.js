export const common = {
  problems: {
    TRY_AGAIN: 'We could not finish that. You can try again now',
    OFFLINE: 'We could not reach the service. Check your connection and try again',
    ABORTED: 'That was interrupted. Try again',
    OUTCOME_UNKNOWN: 'We could not tell yet whether that went through',
  },
  wait: {
    seconds_one: 'Too many tries. Try again in {{count}} second',
    seconds_other: 'Too many tries. Try again in {{count}} seconds',
    minutes_one: 'Too many tries. Try again in {{count}} minute',
    minutes_other: 'Too many tries. Try again in {{count}} minutes',
    hours_one: 'Too many tries. Try again in {{count}} hour',
    hours_other: 'Too many tries. Try again in {{count}} hours',
  },
  unknown: {
    leave: 'Close for now',
    checking: 'Checking whether that went through…',
    overdue:
      'We cannot tell yet whether that went through, and are still trying. If you leave, check it once you are back online.',
  },
  app: { name: 'Premium Car Booking', sandbox: 'Sandbox', offline: 'You are offline. Reconnecting…' },
  common: {
    back: 'Back',
    close: 'Close',
    save: 'Save',
    remove: 'Remove',
    keep: 'Keep',
    retry: 'Try again',
    loading: 'Loading',
    notLoaded: 'This could not be loaded',
    total: 'Total',
    optional: 'Optional',
  },
  crash: {
    title: 'Something went wrong',
    hint: 'This screen could not be shown. Your rides are not affected.',
    restart: 'Start again',
  },
  discard: {
    title: 'Discard your changes?',
    body: 'What you entered here has not been saved.',
    stay: 'Keep editing',
    leave: 'Discard',
  },
};
