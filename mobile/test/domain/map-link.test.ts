import { parseCoordinate, parsePosition } from '@/domain/coordinates';

const POSITION = { lat: 47.61, lon: -3.17 };

const readPosition = (link: string) => parsePosition({ latitude: link, longitude: '' });

test.each([
  'https://www.google.com/maps/@47.61,-3.17,15z',
  'https://www.google.co.uk/maps?q=47.61,-3.17',
  'https://maps.google.com/?q=loc:47.61,-3.17&z=12',
  'https://www.google.com/maps/search/?api=1&query=47.61%2C-3.17',
  'https://www.google.fr/maps/search/47.61,+-3.17?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=48.1,-1.6&destination=47.61,-3.17',
  'https://consent.google.com/m?continue=https://www.google.com/maps?q%3D47.61,-3.17',
  'https://maps.apple.com/?ll=47.61,-3.17&q=Kerhillio',
  'https://maps.apple.com/?address=12,14%20Main%20St&ll=47.61,-3.17&q=12,14%20Main%20St',
  'https://www.openstreetmap.org/#map=15/47.61/-3.17&layers=C',
  'geo:47.61,-3.17;u=35',
  'geo:47.61,-3.17,12',
  'geo:0,0?q=47.61,-3.17(Kerhillio)',
  'google.com/maps/@47.61,-3.17,15z',
  'Plage de Kerhillio\r\nhttps://maps.apple.com/?ll=47.61,-3.17.\n',
])('%j gives its position', (link) => {
  expect(readPosition(link)).toEqual(POSITION);
});

test.each([
  'https://www.google.com/maps/place/Erdeven/@47.5,-3.0,13z/data=!4m6!3m5!8m2!3d47.61!4d-3.17!16s',
  'https://www.google.com/maps/place/B/@47.5,-3.0,13z/data=!3d48.1!4d-1.6!3m5!3d47.61!4d-3.17',
  'https://maps.apple.com/place?center=47.5,-3.0&coordinate=47.61,-3.17&name=Kerhillio',
  'https://www.openstreetmap.org/?mlon=-3.17&mlat=47.61#map=12/47.5/-3.0',
])('the place of %s wins over the centre', (link) => {
  expect(readPosition(link)).toEqual(POSITION);
});

test.each([
  'geo:0,0?q=Main+St',
  'https://maps.app.goo.gl/AbC123',
  'https://maps.apple/p/AbC123',
  'https://osm.org/go/0EEQjE--',
  'https://www.google.com/maps?q=Kerhillio',
  'https://www.google.com/maps/dir/Rennes/Erdeven/@47.9,-2.4,9z',
  'geo:47,61,-3,17',
  'https://www.google.com/maps?q=12,14+%C3%89glise',
  'https://maps.example.org/?ll=-3.17,47.61',
])('%s has no position', (link) => {
  expect(parseCoordinate(link, 'latitude')).toEqual({ problem: 'linkWithoutPosition' });
});

test('a link in the longitude field gives its position', () => {
  expect(parsePosition({ latitude: '1', longitude: 'geo:47.61,-3.17' })).toEqual(POSITION);
});

test('a link whose latitude is out of range gives no position', () => {
  expect(readPosition('geo:91,-3.17')).toBeNull();
});
