import type { spotImport as english } from '../en/spot-import';

export const spotImport: typeof english = {
  open: 'Importer des spots',
  title: 'Importer',
  restore: 'Restaurer une sauvegarde',
  restoreTitle: 'Restauration',
  restoreIntro: 'Retrouvez vos données',
  restoreFailed: 'Restauration impossible',
  intro: {
    title: 'Retrouvez vos spots',
    message:
      'Exportez vos lieux de Google My Maps, Google Earth ou d’une app GPS en GPX, KML, KMZ ou GeoJSON. Cochez ensuite ceux à ajouter.',
  },
  namePrefix: 'Spot',
  placeCount_one: '{{count}} lieu dans «\u00A0{{fileName}}\u00A0».',
  placeCount_other: '{{count}} lieux dans «\u00A0{{fileName}}\u00A0».',
  routeCount_one: '{{count}} tracé ignoré.',
  routeCount_other: '{{count}} tracés ignorés.',
  skippedCount_one: '{{count}} entrée sans position ignorée.',
  skippedCount_other: '{{count}} entrées sans position ignorées.',
  capacity_one: 'Il reste de la place pour {{count}} spot.',
  capacity_other: 'Il reste de la place pour {{count}} spots.',
  order: {
    phone: 'Les plus proches de vous sont en tête.',
    spots: 'Les plus proches de vos spots sont en tête.',
    file: 'Les lieux suivent l’ordre du fichier.',
  },
  duplicate: {
    spot: 'À {{distance}} de votre spot {{name}}',
    place: 'À {{distance}} {{name, of}}, aussi dans ce fichier',
  },
  twoSided: 'De l’eau des deux côtés',
  filter: 'Filtrer par nom',
  noMatch: 'Aucun lieu ne porte ce nom. Essayez avec moins de lettres.',
  selectAll: 'Tous',
  selectNone: 'Aucun',
  full: 'Votre liste de {{limit}} spots sera pleine.',
  add_one: 'Ajouter {{count}} spot',
  add_other: 'Ajouter {{count}} spots',
  addNone: 'Cochez les spots à ajouter',
};
