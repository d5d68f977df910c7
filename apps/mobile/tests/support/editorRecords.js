/** Valid bodies for the editor's POST routes. Shared by Jest and the browser scenarios. */
export const RECORD_INPUTS = {
  hints: { phase: 'luteal', energy: 'low', text: 'Take today slowly.' },
  prompts: { phase: 'luteal', text: 'What would feel kind this evening?' },
  practices: {
    type: 'yoga',
    title: 'Quiet morning',
    summary: 'Two easy shapes.',
    durationMin: 3,
    phases: ['follicular'],
    energyFit: ['low'],
    coverPose: null,
    audioUrl: null,
    isPremium: false,
    steps: [
      { title: 'Arrive', text: 'Sit comfortably.', durationSec: 60, pose: 'easy-seat' },
      { title: 'Rest', text: 'Lie down.', durationSec: 120, pose: 'final-rest' },
    ],
  },
  events: {
    title: 'Spring circle',
    description: 'An hour of gentle movement and conversation. Bring a blanket.',
    format: 'circle',
    startsAt: '2040-03-24T00:30:00.000Z',
    timeZone: 'Europe/Berlin',
    durationMin: 60,
    city: 'Berlin',
    venueName: 'Garden room',
    address: 'Tempelhofer Feld',
    lat: 52.4736,
    lng: 13.4017,
    capacity: 1,
  },
};
