import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Alertes',
  info: 'Les alertes portent sur vos favoris, pendant vos heures libres, et seulement sur les créneaux probables.\n\nLa veille au soir, vous recevez une alerte pour le meilleur créneau du lendemain.\n\nLe programme change quand un créneau apparaît dans les 3 jours, ou quand un créneau annoncé tombe à l’eau ou perd la plupart de ses heures. Vous recevez au plus deux de ces alertes par jour, et aucune de {{quietStart}} à {{quietEnd}}.\n\nVotre téléphone les calcule, sans compte, avec une prévision de 36 heures au plus. Il peut vérifier en retard, ou pas du tout\u00A0: regardez la prévision avant de partir.',
  evening: {
    title: 'La veille au soir',
    hint: 'À {{time}}, pour un créneau probable sur un favori',
    time: 'Heure de l’alerte',
  },
  change: { title: 'Si le programme change', hint: 'Un créneau apparaît ou tombe à l’eau' },
  lastChecked: 'Dernière vérification\u00A0: {{time}}.',
  neverChecked: 'Pas encore de vérification.',
  background: 'Votre téléphone décide quand Shorecall peut vérifier en arrière-plan.',
  notices: {
    denied:
      'Les notifications de Shorecall sont coupées dans les réglages du téléphone\u00A0: aucune alerte ne peut arriver.',
    undetermined: 'Autorisez les notifications sur ce téléphone pour recevoir vos alertes.',
    allow: 'Autoriser',
    noFavourite: 'Les alertes ne portent que sur les favoris. Vous n’en avez pas encore.',
    allPaused: 'Tous vos favoris sont en pause\u00A0: ils n’ont pas d’alertes.',
    restricted:
      'Votre téléphone empêche Shorecall de vérifier en arrière-plan. Les alertes ne sont mises à jour que si l’app est ouverte.',
  },
  failures: {
    forecast:
      'La prévision d’un favori n’a pas pu être mise à jour\u00A0: vos alertes datent peut-être.',
    scheduling:
      'Votre téléphone n’a pas programmé les alertes. Shorecall réessaiera à la prochaine vérification.',
  },
  scheduled: {
    title: 'À venir',
    none: 'Aucune alerte programmée. Vous en recevrez une quand un favori aura un créneau probable pendant vos heures libres.',
    changesOnly: 'Aucune alerte programmée. Vous en recevrez une si le programme change.',
  },
  offer: {
    title: '{{day}} s’annonce bien {{spot, at}}',
    message: 'Recevez une alerte la veille d’un bon jour, et si le programme change.',
    accept: 'Activer les alertes',
    decline: 'Non merci',
  },
  summary: {
    on: 'Alertes activées',
    off: 'Alertes désactivées',
    blocked: 'Alertes bloquées par le téléphone',
  },
};
