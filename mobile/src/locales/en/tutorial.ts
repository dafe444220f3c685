export const tutorial = {
  next: 'Next',
  skip: 'Skip',
  accept: 'I understand and accept',
  start: 'Get started',
  done: 'Done',
  position: 'Card {{number}} of {{total}}',
  cards: {
    verdict: {
      title: 'Know when to go',
      text: 'Set the wind and swell you like. Every spot answers Go, Marginal or No, and shows the best hours of each day.',
    },
    reasons: {
      title: 'See the reason',
      text: 'Tap any verdict to see what passed and what did not. Strong gusts, offshore wind, fog or thunder turn an hour into a No.',
    },
    models: {
      title: '12 days, best first',
      text: 'The planner finds the windows that fit your week, says how well the weather models agree, and names the gear to take.',
    },
    privacy: {
      title: 'Your spots stay yours',
      text: 'No account and no tracking. Your spots and data stay on this phone, and forecasts need only rounded coordinates.',
    },
    disclaimer: {
      title: 'The last call is yours',
      text: 'Shorecall’s advice rests on weather models and riders’ reports. Both can be wrong. Always check conditions on site: your safety is your responsibility.',
    },
  },
  pictures: {
    beach: 'Your beach',
    secretSpot: 'Secret spot',
    lagoon: 'The lagoon',
    wind: 'Wind',
    swell: 'Swell',
    rain: 'Rain',
  },
};
