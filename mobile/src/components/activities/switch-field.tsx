import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '@/components/ui/list';
import type { ActivityFormValues, NumberFieldName } from '@/lib/forms/activity-form';

type SwitchName = FieldPathByValue<ActivityFormValues, boolean>;

interface SwitchFieldProps {
  name: SwitchName;
  /** Replaces the switch's default help text. */
  hint?: string;
  /** The fields in `children`, which are validated only while the switch is on. */
  dependentNames?: NumberFieldName[];
  /** Shown while the switch is on. */
  children?: ReactNode;
}

export function SwitchField({ name, hint, dependentNames, children }: SwitchFieldProps) {
  const { t } = useTranslation();
  const { field } = useController<ActivityFormValues, SwitchName>({
    name,
    rules: { deps: dependentNames },
  });
  return (
    <View>
      <SwitchRow
        title={t(`activities.form.switches.${name}.title`)}
        subtitle={hint ?? t(`activities.form.switches.${name}.hint`)}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && children}
    </View>
  );
}
