import { i18n } from '@/lib/i18n';
import { fr } from '@/locales/fr';

const t = i18n.getFixedT('fr');

test.each([
  ['Le Dossen', 'au Dossen', 'du Dossen'],
  ['le dossen', 'au dossen', 'du dossen'],
  ['Les Sables', 'aux Sables', 'des Sables'],
  ['LES SABLES', 'aux SABLES', 'des SABLES'],
  ['Le-Grau-du-Roi', 'au Grau-du-Roi', 'du Grau-du-Roi'],
  ['La Torche', 'à La Torche', 'de La Torche'],
  ["L'Almanarre", "à L'Almanarre", "de L'Almanarre"],
  ['Leucate', 'à Leucate', 'de Leucate'],
  ['Lesconil', 'à Lesconil', 'de Lesconil'],
  ['Étel', 'à Étel', 'd’Étel'],
  ['Le', 'à Le', 'de Le'],
])('%s gives "%s" and "%s"', (name, expectedAt, expectedOf) => {
  expect(t('alerts.offer.title', { day: 'Samedi', spot: name })).toBe(
    `Samedi s’annonce bien ${expectedAt}`,
  );
  expect(t('spotImport.duplicate.place', { distance: '1 km', name })).toContain(
    `km ${expectedOf},`,
  );
});

test('no French message has an uncontracted preposition before a name', () => {
  expect(JSON.stringify(fr).match(/(à|\bde)\s\{\{(spots?|name|station)\}\}/gi)).toBeNull();
});
