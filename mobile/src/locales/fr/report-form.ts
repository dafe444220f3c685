import type { reportForm as english } from '../en/report-form';

export const reportForm: typeof english = {
  title: 'Relevé',
  send: 'Envoyer le relevé',
  retry: 'Réessayer',
  spot: 'Spot : {{name}}',
  distance: 'Vous êtes à {{distance}}',
  locating: 'Recherche de votre position…',
  fromForecast: 'Prérempli avec la prévision. Indiquez ce que vous observez.',
  windKt: 'Vent',
  gustKt: 'Rafales',
  dirDeg: 'Direction du vent',
  seaState: 'État de la mer',
  currentFeel: 'Courant',
  currentScale: { min: 'Nul', max: 'Très fort' },
  comment: 'Commentaire (facultatif)',
  privacy: 'Les relevés sont publics et anonymes. Votre position reste sur votre téléphone.',
  errors: {
    windKt: 'Indiquez le vent, de 0 à {{limit}}.',
    gustKt: 'Indiquez les rafales, entre la vitesse du vent et {{limit}}.',
    dirDeg: 'Choisissez d’où vient le vent.',
    seaState: 'Choisissez l’état de la mer.',
    currentFeel: 'Choisissez la force du courant.',
    comment: 'Limitez le commentaire à {{limit}} caractères.',
    incomplete: 'À vérifier : {{fields}}',
  },
  denied: 'Localisation nécessaire pour envoyer un relevé',
  approximate:
    'Votre position est trop approximative pour vous situer sur ce spot. Autorisez la position exacte dans les réglages.',
  unavailable: 'Votre position est introuvable. Vérifiez que la localisation est activée.',
  tooFar:
    'Vous êtes à {{distance}} {{name, of}}. Il faut être à {{limit}} au plus pour envoyer un relevé.',
  checkAgain: 'Revérifier',
  cooldown: 'Vous venez d’envoyer un relevé ici. Prochain relevé possible dans {{minutes}} min.',
  rateLimited: {
    device: 'Vous avez déjà un relevé sur ce spot. Prochain relevé possible dans {{minutes}} min.',
    address:
      'Trop de relevés viennent de votre réseau. Prochain relevé possible dans {{minutes}} min.',
    unknown: 'Le serveur n’accepte pas encore votre relevé. Réessayez dans {{minutes}} min.',
  },
  sentEarlier:
    'Votre relevé est parti lors d’un essai précédent, sans les modifications faites depuis.',
  done: 'Terminé',
  rejected: 'Votre relevé a été refusé. Vérifiez votre saisie ou mettez à jour Shorecall.',
  failed:
    'Votre relevé n’est peut-être pas parti. Vérifiez votre connexion et réessayez : il ne sera publié qu’une fois.',
  noSpots: {
    title: 'Aucun spot',
    message: 'Ajoutez le spot où vous êtes, puis signalez ses conditions.',
  },
};
