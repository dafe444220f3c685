import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  pick: 'Choisir un fichier',
  pickAnother: 'Choisir un autre fichier',
  reading: 'Lecture du fichier',
  readingMessage:
    'Il est lu sur votre téléphone, sans être envoyé. Un gros fichier peut prendre un moment.',
  stop: 'Annuler la lecture',
  failures: {
    empty: {
      title: 'Ce fichier est vide',
      message: 'Exportez-le à nouveau, ou attendez la fin de son téléchargement.',
    },
    tooLarge: {
      title: 'Ce fichier est trop gros',
      spots:
        'Shorecall lit jusqu’à {{megabytes}} Mo, après décompression. Exportez moins de lieux.',
      track:
        'Shorecall lit jusqu’à {{megabytes}} Mo, après décompression. Exportez une seule session.',
    },
    unsupportedFormat: {
      title: 'Mauvais type de fichier',
      spots: 'Choisissez un fichier GPX, KML, KMZ ou GeoJSON de votre app de cartes.',
      track: 'Choisissez un fichier GPX, TCX ou FIT de votre montre ou de son app.',
    },
    damaged: {
      title: 'Ce fichier est endommagé',
      message: 'Il est peut-être tronqué. Exportez-le ou téléchargez-le à nouveau.',
    },
    invalidEncoding: {
      title: 'Les accents de ce fichier sont illisibles',
      message:
        'Il a sans doute été réenregistré en ANSI. Choisissez l’original, ou enregistrez-le en UTF-8.',
    },
    noPlaces: {
      title: 'Aucun lieu dans ce fichier',
      message:
        'Seuls les repères deviennent des spots, pas les itinéraires ni les zones. La trace d’une session s’importe dans le Journal.',
    },
    networkLink: {
      title: 'Ce fichier n’est qu’un lien vers une carte en ligne',
      message: 'Exportez à nouveau la carte, en décochant l’option de mise à jour par lien réseau.',
    },
    multipleTracks: {
      title: 'Ce zip contient plusieurs traces',
      message: 'Décompressez-le, puis choisissez le fichier d’une session.',
    },
    noTrack: {
      title: 'Aucune trace dans ce fichier',
      message: 'Choisissez une session enregistrée avec le GPS activé.',
    },
    noTimes: {
      title: 'Cette trace n’a pas d’heures',
      message: 'C’est sans doute un itinéraire prévu. Exportez plutôt la session enregistrée.',
    },
    trackTooLong: {
      title: 'Cette trace est trop longue',
      message:
        'Elle dépasse la durée d’une session. Raccourcissez-la dans l’app de votre montre, puis exportez-la.',
    },
    readFailed: {
      title: 'Ce fichier n’a pas pu être ouvert',
      message: 'Téléchargez-le sur votre téléphone et réessayez.',
    },
  },
};
