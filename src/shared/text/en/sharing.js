export const sharing = {
  actions: { shareRide: 'Getting the link…', stopSharing: 'Ending the link…' },
  share: {
    title: 'Share this ride',
    isShared: 'Anyone with the link can follow it',
    shows:
      'Anyone with the link sees the status, the pickup, the chauffeur’s first name, the car and where it is. They see no price or contact details. The link ends an hour after the ride.',
    guest: 'Dispatch has this link for its texts to {{name}}. If you stop sharing, it ends for them too.',
    submit: 'Share link',
    message: 'Follow this ride:',
    copied: 'The link is copied.',
    copyByHand: 'Copy the link above to send it.',
    stop: 'Stop sharing',
    stopped: 'The link no longer works',
  },
  sharedRide: {
    title: 'Shared ride',
    hints: {
      REQUESTED: 'This ride is being confirmed.',
      CONFIRMED: 'This ride is booked. The chauffeur will appear here.',
      ASSIGNED: 'The chauffeur is getting ready.',
      EN_ROUTE: 'The chauffeur is on the way.',
      ARRIVED: 'The chauffeur is waiting at the pickup.',
      ON_BOARD: 'The ride is under way.',
      COMPLETED: 'The car has reached the drop-off.',
      CANCELLED: 'This ride was cancelled.',
      NO_SHOW: 'The chauffeur waited, but nobody boarded.',
    },
    pending: 'The chauffeur appears here once their background check is verified.',
    chauffeur: 'Chauffeur',
    away: {
      PICKUP: 'The car is {{distance}} from the pickup.',
      DROPOFF: 'The car is {{distance}} from the drop-off.',
    },
    behind: 'This page is not up to date. Trying again…',
    reload: 'Reload this page for the latest.',
    ended: {
      title: 'This link has ended',
      hint: 'A link ends an hour after its ride, or when sharing is stopped. Ask whoever booked the ride for a new one.',
    },
    busy: { title: 'One moment', hint: 'The ride cannot be shown just now. This page will try again.' },
  },
};
