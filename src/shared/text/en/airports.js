export const airports = {
  airports: {
    title: 'Airports',
    /** Never shown. What a rider might type of any airport, and of a terminal, besides its name. */
    words: 'airport',
    terminalWords: 'terminal {{code}} T{{code}}',
  },
  flight: {
    field: 'Flight number',
    optional: 'Optional, such as BA117',
    title: 'Flight',
    named: 'Flight {{number}}',
    add: 'Add your flight',
    invitation: 'Choose the day that you land and enter your flight. The pickup will follow it.',
    looking: 'Looking up {{number}}…',
    operatedAs: 'Operated as {{number}}',
    from: 'From {{origin}}',
    terminal: 'Terminal\u00a0{{terminal}}',
    leaves: 'Leaves {{time}}',
    lands: 'Lands {{time}}',
    landed: 'Landed {{time}}',
    late: '{{minutes}} min late',
    early: '{{minutes}} min early',
    states: { CANCELLED: 'Cancelled', DIVERTED: 'Diverted' },
    afterLanding: 'Pickup after landing',
    minutes: '{{minutes}} min',
    follows: 'The pickup follows your flight, {{minutes}} min after it lands.',
    pickupMoves: 'The pickup moves to {{place}}, where this flight arrives.',
    soon: 'This flight lands soon. A scheduled pickup needs 60 minutes’ notice, so yours is {{minutes}} min after landing.',
    unfollowed: {
      UNKNOWN:
        'We found no flight {{number}} on that day. Check the number and day, or set the time yourself.',
      ELSEWHERE:
        '{{number}} lands at {{elsewhere}}, not {{airport}}. Change the pickup, or set the time yourself.',
      UNAVAILABLE: 'We cannot look up flights just now. Set the time yourself; dispatch gets the number.',
      CANCELLED: 'This flight is cancelled. Enter another, or set the time yourself.',
      DIVERTED: 'This flight has been diverted. Enter another, or set the time yourself.',
      LANDED: 'This flight landed hours ago. Check the day, or set the time yourself.',
    },
    disrupted: {
      CANCELLED: 'Flight {{number}} is cancelled. Your ride is still booked, and cancelling it is free.',
      DIVERTED: 'Flight {{number}} has been diverted. Your ride is still booked, and cancelling it is free.',
    },
    moved: 'This pickup follows your flight, and has moved from {{time}}. The price is the same.',
  },
  meeting: {
    title: 'Where to meet',
    sign: 'Name on the sign',
    freeUntil: 'Free waiting until {{time}}',
    freeEnded: 'Free waiting ended at {{time}}',
  },
};
