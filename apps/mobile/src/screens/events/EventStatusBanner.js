import { Banner } from '../../components/Banner.js';

/** Says where the member stands. An event that can simply be joined needs no banner. */
export function EventStatusBanner({ event, state }) {
  const banner = {
    registered: {
      icon: 'checkmark-circle',
      title: 'You’re going',
      message: 'Your seat is saved. You can find it under My events.',
    },
    waitlisted: {
      icon: 'hourglass-outline',
      title: `You are number ${event.waitlistPosition} on the waitlist`,
      message: 'When your turn comes, the seat is yours with nothing more to do.',
    },
    full: {
      icon: 'people-outline',
      title: 'This event is full',
      message: 'The waitlist is full too. A place may open later.',
    },
    cancelled: {
      icon: 'close-circle-outline',
      title: 'This event was cancelled',
      message: 'The organiser has called it off, so there is nothing you need to do.',
    },
    started: {
      icon: 'time-outline',
      title: 'This event has started',
      message:
        event.registrationStatus === 'registered' ? 'You have a seat.' : 'Registration is closed.',
    },
    ended: { icon: 'time-outline', title: 'This event has ended' },
  }[state];
  return banner ? <Banner {...banner} /> : null;
}
