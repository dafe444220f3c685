import type { gear as english } from '../en/gear';

export const gear: typeof english = {
  title: 'Matériel',
  pair: '{{first}} et {{second}}',
  water: 'eau à {{temperature}}',
  coldWater: 'eau froide à {{temperature}}',
  wetsuits: {
    rashVest: 'lycra',
    shorty: 'shorty',
    threeTwo: 'combinaison 3/2',
    fourThree: 'combinaison 4/3',
    fiveFour: 'combinaison 5/4 et chaussons',
    hooded: 'combinaison 6/5, cagoule et gants',
  },
};
