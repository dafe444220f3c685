import type { position as english } from '../en/position';

export const position: typeof english = {
  map: 'Carte. Touchez pour placer le repère.',
  mapHint: 'Touchez la carte pour placer le repère',
  placeholder: 'Ou un lien',
  expand: 'Carte en plein écran',
  fullScreenTitle: 'Placer le repère',
  satellite: 'Vue satellite',
  done: 'Terminé',
  myLocation: 'Ma position',
  openSettings: 'Réglages',
  denied:
    'Shorecall n’a pas accès à votre position. Touchez la carte ou saisissez les coordonnées.',
  approximate:
    'Votre position n’est qu’approximative. Autorisez la position exacte dans les réglages, ou touchez la carte.',
  unavailable:
    'Votre position est introuvable. Vérifiez que la localisation est activée, touchez la carte ou saisissez les coordonnées.',
  latitude: {
    label: 'Latitude',
    negate: 'Basculer entre nord et sud',
    empty: 'Saisissez une latitude ou touchez la carte.',
    unreadable: 'Ce n’est pas une latitude. Essayez 47,65 ou 47°39′N.',
    wrongAxis: 'Une latitude est N ou S, pas E ou O.',
    outOfRange: 'La latitude va de −90 à 90.',
  },
  longitude: {
    label: 'Longitude',
    negate: 'Basculer entre est et ouest',
    empty: 'Saisissez une longitude ou touchez la carte.',
    unreadable: 'Ce n’est pas une longitude. Essayez −2,76 ou 2°45,6′O.',
    wrongAxis: 'Une longitude est E ou O, pas N ou S.',
    outOfRange: 'La longitude va de −180 à 180.',
  },
  problems: {
    noDigits: 'Il manque le nombre.',
    placeName: 'Shorecall ne cherche pas par nom. Touchez le lieu sur la carte, ou collez un lien.',
    ambiguous: 'Une coordonnée ou deux ? Écrivez 47,65 pour une, ou 47 ; 65 pour deux.',
    pair: 'Ce sont deux coordonnées. Mettez-en une par champ.',
    linkWithoutPosition:
      'Ce lien ne contient pas de position. Dans votre appli de cartes, appuyez longuement sur le lieu, puis copiez ses coordonnées.',
    signAndHemisphere: 'Utilisez un signe ou une lettre, pas les deux.',
    minutesOutOfRange: 'Les minutes et les secondes doivent être inférieures à 60.',
  },
};
