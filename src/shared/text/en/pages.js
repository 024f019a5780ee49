export const pages = {
  pages: {
    languageName: 'English',
    languages: 'Language',
    tooMany: 'Too many tries. Try again {{when}}',
  },
  deletionPage: {
    title: 'Delete your account',
    intro:
      'You do not need the app. We email you a code, and show you what deleting means before anything changes.',
    noSuchPage: 'That page does not exist. To delete your account, start here.',
    continue: 'Continue',
    otherAddress: 'Use another address',
    noAccountTitle: 'No account here',
    noAccount: 'No account uses {{email}}, so there is nothing to delete.',
    account: 'This deletes the account of {{email}}.',
    doneTitle: 'Deletion requested',
    done: 'Your data will be erased within 30 days, and an email confirms it.',
  },
};
