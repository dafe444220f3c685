import type { trackImport as english } from '../en/track-import';

export const trackImport: typeof english = {
  action: 'Importer une trace',
  title: 'Trace',
  intro: {
    title: 'Une session de votre montre',
    message:
      'Choisissez un fichier GPX, TCX ou FIT. Horaires, distance et meilleure vitesse sont lus sur votre téléphone, et la trace y reste.',
  },
  recorded: 'Trace du {{date}} · {{times}}',
  future: {
    title: 'Cette trace finit dans le futur',
    message:
      'Elle finit le {{end}}. Vérifiez la date et l’heure de votre téléphone et de votre montre.',
  },
  duplicate: {
    title: 'Déjà dans votre journal',
    message: 'Vous avez déjà importé cette trace, donc rien n’a été ajouté.',
  },
  withTrack: {
    title: 'Déjà une session à cette heure',
    message: 'Cette session a sa propre trace. Le fichier en est peut-être une autre copie.',
  },
  withoutTrack: {
    title: 'Est-ce cette session ?',
    message:
      'Vous l’avez notée à la même heure. Elle peut recevoir la trace, sans rien perdre de votre saisie.',
  },
  openSession: 'Ouvrir la session',
  attach: 'Y ajouter la trace',
  createSession: 'Créer une autre session',
  noSpot: {
    title: 'Où était cette session ?',
    firstMessage: 'Une session est liée à un spot. Ajoutez-en un au départ de cette trace.',
    message: 'Aucun de vos spots n’est à moins de {{distance}} du départ de cette trace.',
    limitMessage:
      'Aucun de vos spots n’est à moins de {{distance}} du départ de cette trace, et vous en avez déjà {{limit}}, le maximum.',
    add: 'Ajouter un spot ici',
    pick: 'Choisir un de mes spots',
  },
  spotPrefilled: 'Le repère est au départ de votre trace. Nommez ce spot pour continuer.',
};
