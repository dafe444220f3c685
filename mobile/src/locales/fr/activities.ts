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
  spots: {
    title: 'Spots',
    question: 'Sur quels spots voulez-vous un verdict pour {{name}} ?',
    all: 'Tous les spots',
    none: 'Sur aucun spot',
    count_one: 'Sur {{count}} spot',
    count_other: 'Sur {{count}} spots',
    lastActivity: 'Ce spot n’aura plus d’activité.',
    save: 'Enregistrer les spots',
  },
  form: {
    newTitle: 'Ajouter',
    name: 'Nom',
    icon: 'Icône',
    level: 'Niveau',
    ownLimits: 'Ce sont vos propres limites. Choisir un niveau les remplace.',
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
      onshoreWindMaxKt: 'Vent de mer maximum',
      swellMinM: 'Houle minimum',
      swellMaxM: 'Houle maximum',
      swellPeriodMinS: 'Période minimum',
      rainMaxMmH: 'Pluie maximum',
      gustMarginKt: 'Rafales au-delà de mon maximum',
    },
    hints: {
      surfHeight: 'Le minimum porte sur la houle, le maximum sur la mer totale, clapot compris.',
      surfPeriod: 'Porte sur la houle, pas sur le clapot.',
      gustyStop:
        'Au-delà, le verdict est Non. De même si les rafales atteignent le double du vent et le dépassent de plus de cette marge.',
    },
    switches: {
      hasOnshoreLimit: {
        title: 'Limiter le vent de mer',
        hint: 'De face ou de trois quarts, il abîme les vagues.',
      },
      hasSwellLimits: {
        title: 'Limiter la houle',
        hint: 'À désactiver si les vagues importent peu.',
      },
      hasMinPeriod: { title: 'Exiger une période', hint: 'Écarte le clapot court.' },
      hasGustMargin: {
        title: 'Limiter les rafales',
        hint: 'Au-delà, prévues ou mesurées sur place, le verdict est Non.',
      },
      avoidsOffshore: {
        title: 'Éviter le vent de terre',
        hint: 'Si le vent pousse vers le large, le verdict est Non.',
      },
      daylightOnly: { title: 'De jour seulement', hint: 'De nuit, le verdict est Non.' },
    },
  },
  errors: {
    nameMissing: 'Donnez un nom à cette activité.',
    nameTaken: 'Vous avez déjà une activité nommée {{name}}.',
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
      'Ses conditions et son matériel seront supprimés, et ses verdicts disparaîtront de tous vos spots. Vos sessions sont conservées.',
  },
};
