import type { activities as english } from '../en/activities';

export const activities: typeof english = {
  title: 'Activités et conditions',
  header: 'Activités',
  add: 'Ajouter une activité',
  new: 'Nouvelle activité',
  levels: { beginner: 'Débutant', intermediate: 'Intermédiaire', advanced: 'Confirmé' },
  notSafetyLimits:
    'Les valeurs de départ ne sont pas des limites de sécurité. Adaptez-les à votre niveau et à votre matériel.',
  summary: { swell: 'houle {{range}}', anySwell: 'toute houle', period: '{{period}} ou plus' },
  empty: {
    title: 'Aucune activité',
    message: 'Ajoutez un sport et vos conditions idéales pour obtenir un verdict sur vos spots.',
  },
  limit: {
    title: 'Votre liste est pleine',
    message: 'Vous pouvez garder {{limit}} activités au plus. Supprimez-en une pour en ajouter.',
  },
  form: {
    newTitle: 'Ajouter',
    name: 'Nom',
    icon: 'Icône',
    wind: 'Vent',
    swell: 'Houle',
    minimum: 'Minimum',
    maximum: 'Maximum',
    directions: 'Directions du vent',
    directionsHint: 'Touchez les secteurs qui vous conviennent.',
    save: 'Enregistrer',
    fields: {
      windMinKt: 'Vent minimum',
      windMaxKt: 'Vent maximum',
      swellMinM: 'Houle minimum',
      swellMaxM: 'Houle maximum',
      swellPeriodMinS: 'Période minimum',
      rainMaxMmH: 'Pluie maximum',
      gustMarginKt: 'Rafales au-delà de mon maximum',
    },
    switches: {
      hasSwellLimits: {
        title: 'Limiter la houle',
        hint: 'À désactiver si les vagues importent peu.',
      },
      hasMinPeriod: { title: 'Exiger une période', hint: 'Écarte le clapot court.' },
      hasGustMargin: { title: 'Limiter les rafales', hint: 'Au-delà, le verdict est Non.' },
      avoidsOffshore: {
        title: 'Éviter le vent de terre',
        hint: 'Vérifié sur les spots dont l’orientation est réglée.',
      },
      daylightOnly: { title: 'De jour seulement', hint: 'De nuit, le verdict est Non.' },
    },
  },
  errors: {
    nameMissing: 'Donnez un nom à cette activité.',
    nameTooLong: 'Utilisez {{limit}} caractères au plus.',
    outOfRange: 'Saisissez un nombre entre 0 et {{limit}}.',
    aboveMaximum: 'Le minimum ne peut pas dépasser le maximum.',
    noDirection: 'Gardez au moins une direction.',
    form: 'Pas encore enregistré : corrigez ce qui est en rouge.',
  },
  deletion: {
    action: 'Supprimer l’activité',
    title: 'Supprimer {{name}} ?',
    message:
      'Ses conditions seront perdues et ses verdicts disparaîtront de tous vos spots. Vos sessions sont conservées.',
  },
};
