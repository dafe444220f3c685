import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Pill, PillWrap } from '@/components/ui/pill';

interface ChoiceRowProps<Value> {
  title: string;
  /** Maps each label to its value. Values are compared by their JSON. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ title, options, value, onChange }: ChoiceRowProps<Value>) {
  return (
    <View>
      <AppText variant="rowTitle">{title}</AppText>
      <PillWrap label={title}>
        {Object.entries(options).map(([label, option]) => (
          <Pill
            key={label}
            label={label}
            isSelected={JSON.stringify(option) === JSON.stringify(value)}
            onPress={() => onChange(option)}
          />
        ))}
      </PillWrap>
    </View>
  );
}
