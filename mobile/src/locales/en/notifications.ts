export const notifications = {
  titles: {
    evening: '{{day}} is on at {{spot}}',
    appeared: '{{day}} has turned good at {{spot}}',
    changed: '{{day}} has new hours at {{spot}}',
    off: '{{day}} at {{spot}} is off',
  },
  today: 'today',
  tomorrow: 'tomorrow',
  tide: {
    high: 'high tide',
    low: 'low tide',
    exact: '{{kind}} {{time}}',
    approximate: '{{kind}} about {{time}}',
  },
  take: 'Take the {{gear}}',
  windLow: 'The wind has dropped to {{wind}}',
  windHigh: 'The wind has risen to {{wind}}',
  otherHours: '{{reason}} in the other hours',
  source: 'Forecast from {{time}}',
};
