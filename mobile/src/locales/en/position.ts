export const position = {
  map: 'Map. Tap to place the pin.',
  mapHint: 'Tap the map to place the pin',
  placeholder: 'Or a map link',
  expand: 'Full-screen map',
  fullScreenTitle: 'Place the pin',
  satellite: 'Satellite view',
  done: 'Done',
  myLocation: 'My location',
  openSettings: 'Settings',
  denied: 'Shorecall is not allowed to use your location. Tap the map or type the coordinates.',
  approximate:
    'Your phone gave only an approximate location. Allow precise location in Settings, or tap the map.',
  unavailable:
    'Your location could not be found. Check that location is on, or tap the map or type the coordinates.',
  latitude: {
    label: 'Latitude',
    negate: 'Switch between north and south',
    empty: 'Enter a latitude, or tap the map.',
    unreadable: 'This is not a latitude. Try 47.65 or 47°39′N.',
    wrongAxis: 'A latitude is N or S, not E or W.',
    outOfRange: 'Latitude runs from −90 to 90.',
  },
  longitude: {
    label: 'Longitude',
    negate: 'Switch between east and west',
    empty: 'Enter a longitude, or tap the map.',
    unreadable: 'This is not a longitude. Try −2.76 or 2°45.6′W.',
    wrongAxis: 'A longitude is E or W, not N or S.',
    outOfRange: 'Longitude runs from −180 to 180.',
  },
  problems: {
    noDigits: 'The number is missing.',
    placeName: 'Shorecall can’t search by name. Tap the place on the map, or paste a map link.',
    ambiguous: 'This could be one coordinate or two. Write one as 47.65, or two as 47; 65.',
    pair: 'These are two coordinates. Put one in each field.',
    linkWithoutPosition:
      'This link holds no position. In your map app, touch and hold the place, then copy its coordinates.',
    signAndHemisphere: 'Use a sign or a letter, not both.',
    minutesOutOfRange: 'Minutes and seconds must be under 60.',
  },
};
