export const windows = {
  confidences: { likely: 'Likely', possible: 'Possible', uncertain: 'Uncertain' },
  now: 'Now',
  today: 'Today',
  swell: '{{height}} at {{period}}',
  sheet: {
    subtitle: '{{spot}} · forecast from {{time}}',
    wind: 'Wind',
    swell: 'Swell',
    windValue: '{{range}}, gusts {{gust}}',
    openDay: 'Open the day',
  },
  cell: {
    window: 'Go from {{start}} to {{end}}',
    uncertain: 'Go from {{start}} to {{end}}, uncertain',
    loneHour: 'Go only briefly',
  },
};
