import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { FieldLabel } from '@/components/ui/text-field';
import { LEVELS, type Level } from '@/domain/levels';

interface LevelControlProps {
  label: string;
  value: Level | null;
  onChange: (level: Level) => void;
}

export function LevelControl(props: LevelControlProps) {
  const { t } = useTranslation();
  const options = LEVELS.map((value) => ({ value, label: t(`activities.levels.${value}`) }));
  return (
    <>
      <FieldLabel label={props.label} />
      <SegmentedControl options={options} {...props} />
    </>
  );
}
