import type { forecastCards as english } from '../en/forecast-cards';

export const forecastCards: typeof english = {
  offline: 'Rien d’enregistré sur ce téléphone. Le chargement reprendra au retour du réseau.',
  stale: 'Actualisation impossible. Dernière mise à jour : {{age}}.',
  thermal: {
    title: 'Potentiel thermique',
    info: 'Quand la terre chauffe, elle peut attirer une brise venue de l’eau l’après-midi. La journée gagne une barre si la terre prend {{firstRise}} entre le matin et l’après-midi, une autre à {{secondRise}}, et une pour un après-midi dégagé. Les mêmes barres figurent sur chaque jour, plus haut. C’est un indice, qui ne change aucun verdict.',
    levels: { none: 'Nul', weak: 'Faible', moderate: 'Modéré', strong: 'Fort' },
    marks: { weak: 'thermique faible', moderate: 'thermique modéré', strong: 'thermique fort' },
    rise: 'La terre gagne {{rise}} entre le matin et l’après-midi',
    noRise: 'La terre ne se réchauffe pas entre le matin et l’après-midi',
    reasons: {
      clear: '{{warming}}, sous un ciel dégagé.',
      clearOnly: 'Seul le ciel dégagé favorise une brise. {{warming}}.',
      cloudy: '{{warming}}, avec des nuages.',
      unknown: '{{warming}}. Pas de prévision de nuages.',
    },
    noData: 'Pas de température à terre pour ce jour.',
    failed: 'La température à terre ne s’est pas chargée.',
  },
  models: {
    title: 'Modèles',
    info: 'Chaque ligne est le vent moyen d’un modèle météo. Plus elles sont proches, plus la prévision est fiable. La barre grise est le créneau du jour. Sa confiance dépend de la part de ses heures que les modèles disent Go, et de son échéance. AROME voit à environ 2 jours et ARPEGE à environ 4 : ils ne comptent pas au-delà.',
    summary: 'Vent par modèle : {{ranges}}',
    range: '{{model}} de {{min}} à {{max}}',
    notes: {
      loading: '{{model}} se charge',
      failed: '{{model}} ne s’est pas chargé',
      notCovered: '{{model}} ne couvre pas ce spot',
      outdated: '{{model}} est trop ancien pour compter',
      pastHorizon: '{{model}} n’atteint pas ce jour',
    },
    agreement_one: '{{span}} : le seul modèle dit Go pour {{percent}} % des heures.',
    agreement_other: '{{span}} : {{count}} modèles disent Go pour {{percent}} % des heures.',
    goHours: 'Certaines heures sont Go selon {{models}}.',
    noAgreement: 'Aucun modèle ne dit Go ce jour-là.',
    noVerdict: 'Pas assez de données pour un verdict.',
    failed: 'Les modèles ne se sont pas chargés.',
    partlyFailed: 'Certains modèles ne se sont pas chargés.',
  },
};
