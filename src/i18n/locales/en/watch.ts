export const watch = {
  send: 'Send to watch',
  outcomes: {
    sent: 'Sent. Open Kilovar on your watch.',
    'no-watch': 'No watch found. Pair a watch with this phone and keep it nearby.',
    'not-installed': 'Kilovar is not on your watch yet. Install it there, then send again.',
    failed: 'Sending failed. Check that Bluetooth is on, then try again.',
  },
  moreWarnings_one: '{{count}} more warning on the phone',
  moreWarnings_other: '{{count}} more warnings on the phone',
};
