export const gear = {
  title: 'Gear',
  pair: '{{first}} and {{second}}',
  water: 'water {{temperature}}',
  coldWater: 'cold water {{temperature}}',
  wetsuits: {
    rashVest: 'rash vest',
    shorty: 'shorty',
    threeTwo: '3/2 wetsuit',
    fourThree: '4/3 wetsuit',
    fiveFour: '5/4 wetsuit and boots',
    hooded: '6/5 wetsuit, hood and gloves',
  },
};
