import type { beacons as english } from '../en/beacons';

export const beacons: typeof english = {
  title: 'Balises en direct',
  info: 'Le vent mesuré par les balises et aérodromes les plus proches, à moins de {{radius}}, comparé à la prévision de ce spot à l’heure du relevé. Un aérodrome dans les terres indique souvent moins de vent que sur l’eau.\n\nUn relevé devient gris après 30 minutes (90 pour un aérodrome) et disparaît après 3 heures. VRB signifie que la direction change sans cesse. Un tiret signale une valeur non transmise.',
  empty: 'Aucune balise en direct à moins de {{radius}} de ce spot.',
  airfield: 'Aérodrome',
  notLive: 'Relevé ancien',
  calm: 'Calme',
  variable: 'VRB',
  variableLong: 'direction variable',
  difference: {
    above: '{{speed}} de plus que prévu',
    below: '{{speed}} de moins que prévu',
    equal: 'Comme prévu',
  },
  failure: {
    offline: 'Les relevés en direct demandent une connexion.',
    all: 'Les balises ne répondent pas.',
    station: 'Les stations de vent ne répondent pas.',
    airfield: 'Les aérodromes ne répondent pas.',
    lastUpdated: 'Dernière mise à jour {{age}}.',
    action: 'Actualiser',
  },
  credits: { station: '© OpenWindMap', airfield: 'METAR (NOAA)' },
};
