import { Pill, PillStrip } from '@/components/ui/pill';
import { SportIcon } from '@/components/ui/sport-icon';
import type { Sport } from '@/domain/activity';

interface FilterStripProps {
  label: string;
  allLabel: string;
  options: { id: string; label: string; sport?: Sport }[];
  /** Null selects every option. */
  selectedId: string | null;
  onSelect: (id: string | null) => void;
}

/** Hidden while it has nothing to filter out and no selection to clear. */
export function FilterStrip({ label, allLabel, options, selectedId, onSelect }: FilterStripProps) {
  if (options.length < 2 && selectedId === null) return null;
  return (
    <PillStrip label={label}>
      <Pill label={allLabel} isSelected={selectedId === null} onPress={() => onSelect(null)} />
      {options.map(({ id, label: optionLabel, sport }) => (
        <Pill
          key={id}
          label={optionLabel}
          renderIcon={(color) => sport && <SportIcon sport={sport} color={color} />}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </PillStrip>
  );
}
