export const beacons = {
  title: 'Live beacons',
  info: 'Wind measured by the nearest stations and airfields, within {{radius}}, compared with this spot’s forecast for the hour of the reading. An airfield inland often reads less than you will find on the water.\n\nA reading turns grey after 30 minutes (90 for an airfield) and disappears after 3 hours. VRB means that the direction keeps changing. A dash means that no value was reported.',
  empty: 'No live beacon within {{radius}} of this spot.',
  airfield: 'Airfield',
  notLive: 'Not live',
  calm: 'Calm',
  variable: 'VRB',
  variableLong: 'variable direction',
  difference: {
    above: '{{speed}} above forecast',
    below: '{{speed}} below forecast',
    equal: 'As forecast',
  },
  failure: {
    offline: 'Live readings need a connection.',
    all: 'The beacons didn’t answer.',
    station: 'The wind stations didn’t answer.',
    airfield: 'The airfields didn’t answer.',
    lastUpdated: 'Last updated {{age}}.',
    action: 'Refresh',
  },
  credits: { station: '© OpenWindMap', airfield: 'METAR (NOAA)' },
};
