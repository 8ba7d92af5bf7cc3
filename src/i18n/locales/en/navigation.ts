export const navigation = {
  screenError: {
    title: 'This screen could not be shown',
    message: 'Your saved work has not been changed. Go to Home and try again.',
    action: 'Go to Home',
  },
};
