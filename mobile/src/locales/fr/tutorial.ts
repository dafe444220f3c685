import type { tutorial as english } from '../en/tutorial';

export const tutorial: typeof english = {
  next: 'Suivant',
  skip: 'Passer',
  accept: 'Je comprends et j’accepte',
  start: 'Commencer',
  done: 'Terminer',
  position: 'Étape {{number}} sur {{total}}',
  cards: {
    verdict: {
      title: 'Sachez quand y aller',
      text: 'Réglez le vent et la houle que vous aimez. Chaque spot répond Go, Limite ou Non, et montre les meilleures heures de chaque jour.',
    },
    reasons: {
      title: 'Comprenez pourquoi',
      text: 'Touchez un verdict pour voir ce qui passe et ce qui bloque. Fortes rafales, vent de terre, brouillard ou orage : c’est Non.',
    },
    models: {
      title: '12 jours d’avance',
      text: 'Le planning trouve les créneaux qui vont avec votre semaine, dit si les modèles météo s’accordent, et quel matériel prendre.',
    },
    privacy: {
      title: 'Vos spots sont à vous',
      text: 'Ni compte ni pistage. Vos spots et vos données restent sur ce téléphone : des coordonnées arrondies suffisent aux prévisions.',
    },
    disclaimer: {
      title: 'À vous de décider',
      text: 'Shorecall s’appuie sur des modèles météo et des relevés de riders, qui peuvent se tromper. Vérifiez toujours les conditions sur place : vous êtes responsable de votre sécurité.',
    },
  },
  pictures: {
    beach: 'Votre plage',
    secretSpot: 'Spot secret',
    lagoon: 'La lagune',
    wind: 'Vent',
    swell: 'Houle',
    rain: 'Pluie',
  },
};
