export const forecast = {
  empty: {
    title: 'No spots yet',
    message: 'Add a spot to see its wind, swell and verdicts for the next 12 days.',
  },
  offline: {
    title: 'No forecast offline',
    message: 'It will load by itself as soon as you are back online.',
  },
  failed: {
    title: 'Forecast unavailable',
    message: 'The weather service did not answer. Try again in a moment.',
  },
  freshness: {
    offline: 'You’re offline.',
    failed: 'Couldn’t refresh.',
    refreshing: 'Updating.',
    lastUpdated: 'Last updated {{time}}, {{age}}.',
    updated: 'Updated {{time}}',
  },
  sea: {
    absent: 'No sea forecast here. Is this flat water?',
    pastData: 'The sea forecast has run out. Hours without swell cannot be Go.',
    confirmFlat: 'Yes, it’s flat',
    failed: 'The sea forecast didn’t load.',
    partial: 'Part of the sea forecast didn’t load.',
  },
  switchSpot: '{{name}}. Change spot',
  chooseSpot: 'Choose a spot',
  editSpot: 'Edit spot',
  model: 'Forecast model',
  activity: 'Activity',
  notCovered: '{{model}} doesn’t cover this spot. Showing Mixed.',
  fallback: {
    offline: '{{model}} isn’t saved for offline use. Showing Mixed.',
    failed: '{{model}} didn’t load. Showing Mixed.',
  },
  filledFromMixed: '{{model}} ends here. Mixed from {{time}}.',
  dayFromMixed: '{{model}} doesn’t reach this day. Showing Mixed.',
  timeZone: 'Times are the spot’s ({{zone}}), where it is now {{time}}.',
  now: 'Now',
  today: 'Today',
  current: {
    wind: 'Now: {{wind}}',
    swell: 'Swell {{height}}, {{period}}',
    swellFrom: '{{swell}} from\u00A0{{direction}}',
    noSwell: 'Swell –',
    air: 'Air\u00A0{{temperature}}',
    water: 'Water\u00A0{{temperature}}',
  },
  days: {
    label: 'Days',
    day: '{{date}}, wind up to {{wind}}, {{level}}',
  },
  wind: {
    title: 'Wind · {{date}}',
    info: 'Bars are the mean wind and the dotted line is the gusts. The green band is the wind you like, and the strip under the bars is the verdict of each hour. Arrows point where the wind goes. Slide a finger across the chart to read any hour.',
    summary: 'Wind from {{min}} to {{max}}, gusts up to {{gust}}',
    noData: 'No wind data for this day.',
  },
  sun: {
    sunrise: 'Sunrise {{time}}',
    sunset: 'Sunset {{time}}',
    polarDay: 'The sun stays up all day',
    polarNight: 'The sun stays down all day',
  },
  hours: {
    title: 'Hour by hour',
    info: 'Each row covers one hour from the time shown. Wind and gusts are in {{unit}}, swell is the whole sea’s height and period, and rain is in mm per hour. A dash is a missing value. Tap a row to see the reasons for its verdict.',
    columns: { wind: 'Wind · gust', from: 'From', swell: 'Swell', cloud: 'Cloud', rain: 'Rain' },
    showEarly: 'Show the hours before dawn',
    row: '{{time}}, {{wind}}, from {{direction}}, swell {{swell}}, {{period}}, {{temperature}}, cloud {{cloud}}, rain {{rain}}',
  },
  credits: {
    warning: 'Forecasts can be wrong. Check conditions on site.',
    provider: 'Weather data by Open-Meteo.com',
    title: 'Data sources',
    weather:
      'Forecasts come through Open-Meteo from Météo-France (AROME, ARPEGE), ECMWF, NOAA (GFS) and, in Mixed, other national services such as DWD, KNMI, MET Norway and the Met Office (CC BY-SA).',
    marine:
      'Waves and the sea level come from Météo-France, Copernicus Marine, DWD, ECMWF and NOAA.',
    changes:
      'Shorecall converts units, aligns gusts and rain with the hour that they cover, and fills the end of short models from Mixed.',
    licence: 'CC BY 4.0 licence',
    shoreline:
      'Coasts are © OpenStreetMap contributors (ODbL). Lakes and lagoons come from GSHHG, by Wessel and Smith (LGPL). Shorecall simplifies their outlines.',
    coastLicence: 'OpenStreetMap licence',
    lakeLicence: 'LGPL licence',
  },
};
