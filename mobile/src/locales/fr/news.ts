import type { news as english } from '../en/news';

export const news: typeof english = {
  title: 'Actualités',
  filter: 'Source',
  all: 'Tout',
  untitled: 'Article sans titre',
  openFailed: 'Impossible d’ouvrir cet article. Vérifiez que votre téléphone a un navigateur.',
  days: { today: 'Aujourd’hui', yesterday: 'Hier', undated: 'Sans date' },
  sourceFailed: 'Impossible d’actualiser {{title}}. {{reason}}',
  sourcesFailed_one: '{{count}} source n’a pas pu être actualisée.',
  sourcesFailed_other: '{{count}} sources n’ont pas pu être actualisées.',
  details: 'Détails',
  noSources: {
    title: 'Tous vos sites réunis',
    message:
      'Ajoutez les magazines, blogs et clubs que vous suivez pour lire ici leurs derniers articles.',
  },
  empty: { title: 'Pas encore d’article', message: 'Rien n’a été publié ici. Revenez plus tard.' },
  offline: {
    title: 'Aucun article hors ligne',
    message: 'Connectez-vous une fois : les titres resteront sur votre téléphone.',
  },
  failed: {
    title: 'Chargement impossible',
    message:
      'Vérifiez votre connexion et réessayez, ou choisissez une source ci-dessus pour voir la cause.',
  },
  errors: {
    invalidAddress: 'Ce n’est pas une adresse web. Vérifiez votre saisie.',
    unreachable: 'Le site est injoignable. Vérifiez son adresse et votre connexion.',
    insecureAddress:
      'Le site est injoignable. Il est peut-être en panne, ou n’a pas l’adresse sécurisée (https) qu’exige votre téléphone.',
    timeout: 'Le site a mis trop de temps à répondre. Réessayez plus tard.',
    notFound: 'Le site n’a rien à cette adresse. Le flux a peut-être été déplacé.',
    httpError: 'Le site a répondu par l’erreur {{status}}. Réessayez plus tard.',
    notAFeed: 'Il n’y a pas de flux à cette adresse. Cherchez un lien RSS sur le site.',
    tooLarge: 'Le flux dépasse 5\u00A0Mo : il est trop lourd pour être lu.',
  },
  sources: { title: 'Sources', add: 'Ajouter une source' },
  limit: {
    title: 'Votre liste est pleine',
    message: 'Vous avez {{limit}} sources, le maximum dans Shorecall. Retirez-en une d’abord.',
  },
  add: {
    title: 'Ajouter',
    address: 'Adresse du site ou du flux',
    hint: 'Collez l’adresse d’un site : Shorecall trouve son flux d’actualités. Un lien RSS ou Atom convient aussi.',
    addressEmpty: 'Saisissez l’adresse d’un site ou d’un flux.',
    addressTooLong: 'Cette adresse est trop longue. Essayez la page d’accueil du site.',
    offline: 'Vous êtes hors ligne. Connectez-vous pour que Shorecall vérifie cette adresse.',
    duplicate: 'Vous avez déjà ajouté ce flux, sous le nom «\u00A0{{title}}\u00A0».',
    submit: 'Ajouter la source',
    checking: 'Recherche du flux…',
  },
  edit: {
    title: 'Modifier',
    name: 'Nom',
    nameEmpty: 'Donnez un nom à cette source.',
    nameTooLong: 'Raccourcissez le nom à {{limit}} caractères.',
    address: 'Adresse du flux',
    save: 'Enregistrer la source',
  },
  remove: {
    action: 'Retirer la source',
    title: 'Retirer {{title}}\u00A0?',
    message:
      'Ses articles seront retirés de vos actualités. Vous pourrez la rajouter à tout moment.',
    confirm: 'Retirer',
  },
};
