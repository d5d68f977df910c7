export const privacyDocument = {
  title: 'Privacy policy',
  updatedOn: '2027-01-10',
  introduction:
    'Ritu keeps only what it needs to work. Your journal never reaches our server, your data is never sold, and there is no advertising or tracking.',
  sections: [
    {
      heading: 'What our server holds',
      paragraphs: [
        'Your account: your e-mail address, your language and when each of your phones signed in. If you sign in with Apple or Google, also the identifier they give us and, for Apple, a token that we use only to disconnect your account when you delete it.',
        'Your cycle and practice: period days and flow, your cycle settings, daily energy, the practices you have done and your favourites. We hold these so that they are the same on each of your phones.',
        'Your events and plan: registrations, a notification token for your phone and the status of your Ritu Plus subscription. We never see your payment details.',
        'To limit misuse of sign-in codes, we briefly keep a scrambled form of the e-mail address and of the connection’s IP address.',
      ],
    },
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'Your journal, with its moods, tags, words and photos, is encrypted on your phone with a key that never leaves it. We cannot read it or bring it back after a reinstall or on a new phone. It leaves the app only if you export a PDF.',
        'Estimates, patterns and reminders are worked out on your phone. When you import a file from another app, only its dates and flow are kept.',
      ],
    },
    {
      heading: 'Who else sees anything',
      paragraphs: [
        'When you register for an event or join its waitlist, the organiser sees your e-mail address. Editors and organisers never see your cycle data.',
        'Our hosting and e-mail providers store the data above and deliver sign-in codes for us. Apple and Google handle subscriptions, their own sign-in and the delivery of event updates.',
        'If the app meets an error, it may send Sentry the kind of error, its position in our code and the app version. The report holds nothing that you wrote or logged, and nothing that names you.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Profile you can change your settings, download everything that our server holds about you, and delete your account. Without the app, you can delete your account on our website.',
        'We keep your data until you delete your account. Deletion removes it from our database at once. For 30 days we keep a scrambled form of your sign-in tokens, linked to no one, so that your other phones know to erase their copies. If Apple cannot be reached, we keep its token, also linked to no one, for up to a week while we try again.',
      ],
    },
    {
      heading: 'Questions and changes',
      paragraphs: [
        '“We” means the publisher named on Ritu’s page in the App Store or Google Play, where you will also find how to reach us. When this policy changes, the new version appears here with its date.',
      ],
    },
  ],
};
