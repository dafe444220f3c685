import { useController } from 'react-hook-form';

import { useEnteredPosition } from '@/components/position-picker/use-entered-position';
import {
  changeSettingsAt,
  getSettingsAt,
  listClearedSettings,
  type PositionSettings,
} from '@/domain/position-settings';
import type { SpotFormValues } from '@/lib/forms/spot-form';

/** Reads and changes the enclosing spot form's settings as they hold at its current pin. */
export function usePositionSettings() {
  const pin = useEnteredPosition();
  const {
    field: { value, onChange },
  } = useController<SpotFormValues, 'anchoredSettings'>({ name: 'anchoredSettings' });
  return {
    pin,
    settings: getSettingsAt(value, pin),
    clearedNames: listClearedSettings(value, pin),
    changeSettings: (changes: Partial<PositionSettings>) =>
      onChange(changeSettingsAt(value, pin, changes)),
  };
}
