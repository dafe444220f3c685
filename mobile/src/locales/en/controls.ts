export const controls = {
  linkedSetting: 'The setting you opened',
  stepper: { decrease: 'Decrease: {{label}}', increase: 'Increase: {{label}}' },
  rose: { centre: 'from', sector: 'From {{direction}}' },
};
