export const termsDocument = {
  title: 'Terms of use',
  updatedOn: '2027-01-10',
  introduction:
    'These terms apply when you use Ritu. "We" means the publisher named on Ritu\'s page in the App Store or Google Play, where you will also find how to reach us.',
  sections: [
    {
      heading: 'What Ritu is',
      paragraphs: [
        'Ritu suggests yoga, breathing and meditation practices that follow your cycle, and gives you a calendar, a journal and a list of events.',
        'Ritu is not a medical tool and gives no medical advice. Its dates are estimates, and not a way to prevent pregnancy. Practise within what feels comfortable, and stop if something hurts. If you are pregnant, injured or unsure, ask a health professional first.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'An account is for one person. Keep your e-mail and your phone secure, because they are how you sign in.',
        'You can delete your account at any time in Profile. We may close an account that is used to harm other members or the service.',
      ],
    },
    {
      heading: 'Your journal',
      paragraphs: [
        'What you write and the photos you add are yours. They are encrypted on your phone and never sent to us, so we cannot read them or bring them back after a reinstall or on a new phone.',
        'A PDF that you export is not encrypted. Anyone who has the file can read it.',
      ],
    },
    {
      heading: 'Ritu Plus',
      paragraphs: [
        'Ritu is free to use. Ritu Plus is an optional subscription that adds extended practices, reflective prompts and PDF export.',
        'You pay through the App Store or Google Play, monthly or yearly, at the price shown before you confirm. The plan renews automatically until you cancel it in your store settings. Cancel at least 24 hours before the renewal date to avoid the next payment. Plus then stays open until the end of the time you have paid for.',
        'Deleting Ritu or your account does not cancel the plan. The store tells you before a price changes, and handles refunds under its own rules.',
        'When a plan ends, prompts and PDF export lock, and extended practices stay open. After a refund, all three lock. Your notes and your calendar always stay open.',
        'A subscription belongs to the Ritu account that bought it, and works on each phone where that account is signed in.',
      ],
    },
    {
      heading: 'Events',
      paragraphs: [
        'When you register for an event or join its waitlist, the organiser sees your e-mail address. An event may change or be cancelled, and the app always shows its latest details. If you cannot come, please cancel so that someone else can have your seat.',
      ],
    },
    {
      heading: 'Practices and artwork',
      paragraphs: [
        'The practices, sounds, words and artwork in Ritu are for your personal use. Please do not copy, resell or publish them.',
      ],
    },
    {
      heading: 'Our responsibility',
      paragraphs: [
        'We work to keep Ritu available and accurate, and cannot promise that it always will be. Nothing in these terms limits the rights that the consumer law of your country gives you.',
      ],
    },
    {
      heading: 'Changes',
      paragraphs: [
        'When these terms change, the new version appears here with its date. If you do not agree with it, you can cancel your plan and delete your account.',
      ],
    },
  ],
};
