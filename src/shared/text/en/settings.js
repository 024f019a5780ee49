export const settings = {
  language: {
    title: 'Language',
    /** This language's own name. */
    name: 'English',
    phone: 'Same as the phone',
    hint: 'Emails, notifications and receipts use this language too. The clock, dates, numbers and distances follow your phone’s region.',
  },
  help: {
    title: 'Help',
    signedOut:
      'Left something in the car, or have a question about a charge? Sign in and open that ride, or contact us with its booking reference.',
    recent: 'About a recent ride',
    kinds: { LOST_ITEM: 'I left something', CHARGE: 'Question this charge' },
    fields: { LOST_ITEM: 'What did you leave?', CHARGE: 'What looks wrong?' },
    topics: { LOST_ITEM: 'Lost item', CHARGE: 'Charge' },
    messageChauffeur: 'Message your chauffeur',
    answeredAt: 'Our team answers by email, to {{email}}.',
    offline: 'Send this once you are back online, or close it and call us',
    send: 'Send to our team',
    sent: 'We have your question',
    asked: 'Your questions',
    waiting: 'Waiting for an answer',
    answer: 'Our answer',
    notListed: 'Your earlier questions could not be loaded',
    call: 'Call us',
    email: 'Email us',
    subject: 'Booking {{reference}}',
    noContact: 'You can ask us about any ride from that ride’s own screen.',
    terms: 'Terms of service',
    privacy: 'Privacy policy',
    unopened: 'This device could not open {{address}}',
  },
};
