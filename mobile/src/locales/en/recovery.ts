export const recovery = {
  header: 'Error',
  title: 'Something went wrong',
  message:
    'This screen could not be shown. Everything you saved is still on this phone. If it happens again, close and reopen Shorecall.',
};
