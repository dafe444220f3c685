import type { controls as english } from '../en/controls';

export const controls: typeof english = {
  linkedSetting: 'Le réglage demandé',
  stepper: { decrease: 'Diminuer : {{label}}', increase: 'Augmenter : {{label}}' },
  rose: { centre: 'secteur', sector: 'Secteur {{direction}}' },
};
