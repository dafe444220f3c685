import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill, PillWrap } from '@/components/ui/pill';
import { listActivityGear } from '@/domain/gear';
import { hasGearName, toggleGearName } from '@/domain/sessions/gear-notes';
import type { SessionFormValues } from '@/lib/forms/session-form';
import { useGear } from '@/stores/gear';

import { NotesField } from './notes-field';

const MAX_CHIP_WIDTH = 280;

/** Free text, with a chip for each item of the activity. A chip toggles its name in the text. */
export function GearField() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SessionFormValues>();
  const [activityId, gearNotes] = useWatch({ control, name: ['activityId', 'gearNotes'] });
  const items = listActivityGear(useGear(), activityId);

  function toggleItem(name: string): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('gearNotes', toggleGearName(gearNotes, name), options);
  }

  return (
    <View>
      <NotesField name="gearNotes" />
      {items.length > 0 && (
        <PillWrap label={t('gear.chips')}>
          {items.map(({ id, name }) => (
            <Pill
              key={id}
              role="checkbox"
              label={name}
              maxWidth={MAX_CHIP_WIDTH}
              isSelected={hasGearName(gearNotes, name)}
              onPress={() => toggleItem(name)}
            />
          ))}
        </PillWrap>
      )}
    </View>
  );
}
