export const controls = {
  stepper: { decrease: 'Decrease: {{label}}', increase: 'Increase: {{label}}' },
  rose: { centre: 'from', sector: 'From {{direction}}' },
};
