export const notices = {
  notifications: {
    title: 'Notifications',
    off: 'Notifications are off on this phone. Turn them on here, or under Notifications in the phone’s settings for this app. Until then, rides refresh whenever you open it.',
    turnOn: 'Turn on notifications',
    unavailable: 'This version of the app cannot show notifications. Rides refresh whenever you open it.',
    inBrowser:
      'To get notifications, sign in to the phone app and allow them. Here, rides refresh whenever you open this page.',
    email: 'Email',
    bookingEmails: 'Confirmations and changes',
    alwaysMailed:
      'These include your flight’s news, and put the ride in your calendar. We always email about money, and if we move or cancel a ride.',
    alwaysPushed:
      'We always tell you if we move a pickup or change the chauffeur, and before waiting or a no-show is charged.',
    when: 'Tell me when',
    kinds: {
      confirmed: 'A ride is confirmed',
      flight: 'My flight changes',
      assigned: 'A chauffeur is assigned',
      enRoute: 'The car is on the way',
      arrived: 'The car has arrived',
      completed: 'A ride is completed',
      cancelled: 'A ride is cancelled',
      message: 'The chauffeur writes',
      payment: 'A payment needs me',
    },
  },
  chauffeurChanges: {
    NOBODY: 'Your chauffeur is changing. Your ride is still booked.',
    CHAUFFEUR: 'Your chauffeur has changed. {{name}} is your chauffeur now.',
    CAR: 'Your car has changed. {{name}} is still your chauffeur.',
  },
  messages: {
    title: 'Messages',
    empty: 'No messages yet',
    forGuest: 'For {{name}}',
    emptyHint: 'Dispatch passes messages between you and your chauffeur.',
    field: 'Your message',
    send: 'Send',
    limits: 'Up to {{length}} characters a message, {{perMinute}} messages a minute and {{perRide}} a ride.',
    openUntil: 'This thread stays open until {{time}}, for anything left in the car.',
    from: { RIDER: 'You: {{text}}', CHAUFFEUR: 'Your chauffeur: {{text}}' },
    states: {
      WAITING: 'Will be sent when you are back online',
      LIMITED: 'Will be sent in a moment: that was many in one minute',
      SENT: 'Sent',
      FAILED: 'Not delivered',
    },
    discard: 'Delete',
    quickReplies: 'Quick replies',
    quick: {
      coming: 'I’m on my way',
      here: 'I’m at the pickup',
      where: 'Where are you?',
      late: 'I need five more minutes',
      lost: 'I left something in the car',
      thanks: 'Thank you',
    },
  },
  mail: {
    answer: {
      subject: 'Your question about ride {{reference}}',
      asked: 'You wrote:',
      push: 'We have answered. Open it to read what we wrote.',
    },
    entryRemoved: {
      subject: 'Ride {{reference}} is out of your calendar',
      text: 'This email removes the calendar entry that we sent to this address.',
    },
    codes: {
      desk: { subject: 'Your Premium Car desk sign-in code', lead: 'Your code for the desk is {{code}}.' },
      signIn: {
        subject: 'Your Premium Car sign-in code',
        lead: 'Your sign-in code is {{code}}.',
      },
      email: {
        subject: 'Your code to change your Premium Car address',
        lead: 'Your code to confirm this address is {{code}}.',
      },
      deletion: {
        subject: 'Your code to delete your Premium Car account',
        lead: 'Your code to delete your account is {{code}}.',
      },
      terms: 'It works once, for {{minutes}} minutes. If you did not ask for it, ignore this email.',
    },
    letters: {
      passkeyAdded: {
        subject: 'A passkey was added to your Premium Car account',
        text: 'A new passkey can now sign in to your account.\n\nIf you did not add it, sign in with an email code, choose Sign out everywhere else in Profile, and keep only your own passkeys.',
      },
      emailChanged: {
        subject: 'Your Premium Car address has changed',
        text: 'Your account now uses {{email}} in place of this address, and your other devices are signed out.\n\nIf you did not do this, contact us at once. Help, on the sign-in screen, says how.',
      },
      farewell: {
        subject: 'Your Premium Car account is being deleted',
        text: 'We have your request to delete your account. You are signed out everywhere, and your upcoming rides are cancelled.\n\nAnything that you still owe, including tolls on a ride of the last 24 hours, is charged to your card first. Your details are erased within 30 days, except for the amounts that the law requires us to keep.',
      },
    },
    fact: '{{label}}: {{value}}',
    calendar: 'Car to {{place}}',
    localTime: '{{time}} local time',
    minutes: '{{minutes}} minutes',
    notKnown: 'Not known',
    meeting: 'Where to meet',
    ride: {
      reference: 'Booking reference',
      receipt: 'Receipt number',
      pickup: 'Pickup',
      dropoff: 'Drop-off',
      time: 'Time',
      passenger: 'Passenger',
      flight: 'Flight',
      vehicle: 'Vehicle class',
      terminal: 'Terminal',
      sign: 'Name on the sign',
      freeWaiting: 'Free waiting',
    },
  },
  notices: {
    forGuest: '{{name}}: {{title}}',
    booked: {
      title: 'Your ride is booked',
      price: 'The fixed price is {{total}}, charged after the ride.',
      free: 'You can cancel free until {{time}} local time.',
      freeToLanding:
        'You can cancel free until {{time}} local time or, if later, until your flight has landed.',
      follows: 'We follow flight {{flight}}, and the pickup moves with it at no cost.',
      unfollowed:
        'We are not following flight {{flight}}, so the pickup stays at this time unless we find it. Waiting for it costs you nothing.',
      CANCELLED: 'Flight {{flight}} is reported cancelled. You can cancel this ride free of charge.',
      DIVERTED: 'Flight {{flight}} has been diverted. You can cancel this ride free of charge.',
    },
    edited: { title: 'Your ride has been changed' },
    receipt: {
      title: 'Your receipt',
      text: 'We have charged {{amount}} to your {{brand}} ending {{last4}}.',
    },
    waiting: {
      title: 'Free waiting ends in 5 minutes',
      text: 'Your chauffeur waits free until {{time}}. Call or send a message if you need longer.',
    },
    flightMoved: {
      title: 'Your pickup has moved with your flight',
      text: 'Flight {{flight}} has a new arrival time, so pickup is now on {{time}} local time. The price is the same.',
    },
    flightCancelled: {
      title: 'Your flight is reported cancelled',
      text: 'Flight {{flight}} is reported cancelled. Your ride is still booked, and you can cancel it free of charge.',
    },
    flightBack: {
      title: 'Your flight is on its way after all',
      text: 'Flight {{flight}} is expected again, and pickup is on {{time}} local time. Cancelling is still free.',
    },
    flightDiverted: {
      title: 'Your flight has been diverted',
      text: 'Flight {{flight}} has been diverted. Your ride is still booked, and you can cancel it free of charge.',
    },
    terminal: {
      title: 'Your meeting point has changed',
      text: 'Flight {{flight}} arrives at {{place}}, and your chauffeur will meet you there.',
    },
    confirmed: {
      title: 'Your ride is confirmed',
      text: 'Pickup is on {{time}}, at {{place}}.',
      soon: 'We are finding a chauffeur near {{place}}.',
    },
    assigned: {
      title: 'Your chauffeur is assigned',
      text: '{{chauffeur}} is your chauffeur. {{car}}, plate {{plate}}.',
    },
    newChauffeur: {
      title: 'Your chauffeur has changed',
      text: '{{chauffeur}} is your chauffeur now. {{car}}, plate {{plate}}.',
    },
    newCar: {
      title: 'Your car has changed',
      text: '{{chauffeur}} comes in another car. {{car}}, plate {{plate}}.',
    },
    enRoute: {
      title: 'Your chauffeur is on the way',
      text: 'Your car is heading to {{place}}.',
    },
    arrived: {
      title: 'Your chauffeur has arrived',
      text: '{{chauffeur}} is waiting. {{car}}, plate {{plate}}.',
    },
    completed: {
      title: 'Your ride is complete',
      text: 'Thank you for riding with us.',
    },
    cancelled: {
      title: 'Your ride was cancelled',
      fee: 'The cancellation fee is {{fee}}.',
    },
    noShow: {
      title: 'Your chauffeur could not find you',
      text: 'Your ride was closed as a no-show.',
      fee: 'The no-show fee is {{fee}}.',
    },
    notCharged: 'You have not been charged, and any hold on your card is released.',
    message: {
      title: 'Message from your chauffeur',
    },
    declined: {
      title: 'Your ride needs another card',
      open: 'We could not hold {{amount}} on your {{brand}} ending {{last4}}. Please open the ride in the app and choose another card by {{time}} local time, or the ride will be cancelled free of charge.',
      closed:
        'We could not charge {{amount}} to your {{brand}} ending {{last4}}. Please open the ride in the app and choose another card.',
      assigned:
        'We could not hold {{amount}} on your {{brand}} ending {{last4}}. Please open the ride in the app and choose another card now.',
    },
    authenticate: {
      title: 'Your bank needs you to confirm a payment',
      open: 'Your bank will hold {{amount}} on your {{brand}} ending {{last4}} only once you confirm it. Please open the ride in the app and confirm by {{time}} local time, or the ride will be cancelled free of charge.',
      closed:
        'Your bank will pay {{amount}} from your {{brand}} ending {{last4}} only once you confirm it. Please open the ride in the app and confirm.',
      assigned:
        'Your bank will hold {{amount}} on your {{brand}} ending {{last4}} only once you confirm it. Please open the ride in the app and confirm now.',
    },
    unassigned: {
      title: 'Your chauffeur is changing',
      text: 'Your ride is still booked. We will tell you who is coming.',
    },
    moved: {
      title: 'Your pickup time has changed',
      text: 'Pickup is now on {{time}} local time. The price is the same.',
    },
    refund: {
      title: 'We have refunded you',
      text: '{{amount}} is on its way back to your {{brand}} ending {{last4}}. Your bank may take some days to show it.',
      anotherWay:
        'Your {{brand}} ending {{last4}} could not take this refund, so we have repaid {{amount}} another way.',
    },
    extras: {
      title: 'Extras were added to your ride',
      text: 'We have charged {{amount}} for tolls, waiting or extra stops to your {{brand}} ending {{last4}}.',
    },
    corrected: {
      title: 'Your corrected extras',
      text: 'We have charged {{amount}} to your {{brand}} ending {{last4}}, in place of the charge that we withdrew.',
    },
    voided: {
      title: 'Your receipt has been corrected',
      text: 'We have withdrawn a charge of {{amount}} before it was taken. Your bank may show it for some days.',
    },
    waived: {
      title: 'You have nothing more to pay',
      text: 'We have waived what was still owed for this ride.',
    },
    expiry: {
      title: 'Your card expires before your ride',
      text: 'Your {{brand}} ending {{last4}} expires before this ride. Please open the ride in the app and choose another card.',
    },
  },
};
