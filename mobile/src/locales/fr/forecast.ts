import type { forecast as english } from '../en/forecast';

export const forecast: typeof english = {
  empty: {
    title: 'Pas encore de spot',
    message: 'Ajoutez un spot pour voir son vent, sa houle et ses verdicts sur 12 jours.',
  },
  offline: {
    title: 'Pas de prévisions hors ligne',
    message: 'Elles se chargeront dès le retour du réseau.',
  },
  failed: {
    title: 'Prévisions indisponibles',
    message: 'Le service météo n’a pas répondu. Réessayez dans un instant.',
  },
  freshness: {
    offline: 'Vous êtes hors ligne.',
    failed: 'Actualisation impossible.',
    refreshing: 'Actualisation en cours.',
    lastUpdated: 'Dernière mise à jour : {{time}}, {{age}}.',
    updated: 'Actualisé : {{time}}',
  },
  sea: {
    absent: 'Pas de prévision de mer ici. Est-ce de l’eau plate ?',
    pastData: 'La prévision de mer ne va pas jusque-là. Sans houle connue, pas de Go.',
    confirmFlat: 'Oui, eau plate',
    failed: 'La prévision de mer ne s’est pas chargée.',
    partial: 'Une partie de la prévision de mer ne s’est pas chargée.',
  },
  switchSpot: '{{name}}. Changer de spot',
  chooseSpot: 'Choisir un spot',
  editSpot: 'Modifier le spot',
  model: 'Modèle de prévision',
  activity: 'Activité',
  notCovered: '{{model}} ne couvre pas ce spot. Le modèle Mixte est affiché.',
  fallback: {
    offline: '{{model}} n’est pas disponible hors ligne. Le modèle Mixte est affiché.',
    failed: '{{model}} ne s’est pas chargé. Le modèle Mixte est affiché.',
  },
  filledFromMixed: '{{model}} s’arrête ici. Mixte dès {{time}}.',
  dayFromMixed: '{{model}} n’atteint pas ce jour. Le modèle Mixte est affiché.',
  timeZone: 'Heures du spot ({{zone}}), où il est {{time}}.',
  now: 'Maint.',
  today: 'Auj.',
  current: {
    wind: 'Actuel : {{wind}}',
    swell: 'Houle {{height}}, {{period}}',
    swellFrom: '{{swell}}, secteur\u00A0{{direction}}',
    noSwell: 'Houle –',
    air: 'Air\u00A0{{temperature}}',
    water: 'Eau\u00A0{{temperature}}',
  },
  days: {
    label: 'Jours',
    day: '{{date}}, vent jusqu’à {{wind}}, {{level}}',
  },
  wind: {
    title: 'Vent · {{date}}',
    info: 'Les barres donnent le vent moyen et les pointillés les rafales. La bande verte est le vent que vous aimez, et le bandeau sous les barres le verdict de chaque heure. Les flèches indiquent où va le vent. Glissez un doigt sur le graphique pour lire chaque heure.',
    summary: 'Vent de {{min}} à {{max}}, rafales jusqu’à {{gust}}',
    noData: 'Pas de données de vent pour ce jour.',
  },
  sun: {
    sunrise: 'Lever {{time}}',
    sunset: 'Coucher {{time}}',
    polarDay: 'Le soleil ne se couche pas',
    polarNight: 'Le soleil ne se lève pas',
  },
  hours: {
    title: 'Heure par heure',
    info: 'Chaque ligne couvre une heure à partir de l’heure indiquée. Le vent et les rafales sont en {{unit}}, la houle donne la hauteur et la période de la mer totale, et la pluie est en mm par heure. Un tiret signale une valeur manquante. Touchez une ligne pour connaître les raisons de son verdict.',
    columns: { wind: 'Vent · raf.', from: 'Dir.', swell: 'Houle', cloud: 'Ciel', rain: 'Pluie' },
    showEarly: 'Afficher les heures avant l’aube',
    row: '{{time}}, {{wind}}, secteur {{direction}}, houle {{swell}}, {{period}}, {{temperature}}, nuages {{cloud}}, pluie {{rain}}',
  },
  credits: {
    warning: 'Les prévisions peuvent se tromper. Vérifiez sur place.',
    provider: 'Données météo : Open-Meteo.com',
    title: 'Sources',
    weather:
      'Les prévisions viennent, via Open-Meteo, de Météo-France (AROME, ARPEGE), de l’ECMWF, de la NOAA (GFS) et, en Mixte, d’autres services nationaux comme le DWD, le KNMI, MET Norway et le Met Office (CC BY-SA).',
    marine:
      'Les vagues et le niveau de la mer viennent de Météo-France, de Copernicus Marine, du DWD, de l’ECMWF et de la NOAA.',
    changes:
      'Shorecall convertit les unités, cale les rafales et la pluie sur l’heure qu’elles couvrent, et complète les modèles courts avec le modèle Mixte.',
    licence: 'Licence CC BY 4.0',
    shoreline:
      'Les côtes sont © les contributeurs d’OpenStreetMap (ODbL). Les lacs et les lagunes viennent de GSHHG, de Wessel et Smith (LGPL). Shorecall simplifie leurs contours.',
    coastLicence: 'Licence OpenStreetMap',
    lakeLicence: 'Licence LGPL',
  },
};
