import { PillButton } from '@/components/button/PillButton';
import { ChipBar } from '@/components/layout/ChipBar';
import { PRESET_GROUPS } from '@/data/presetCatalog';
import type { PresetChip } from '@/features/presets/presetList';
import { useTranslation } from '@/hooks/useTranslation';

const CHIPS: PresetChip[] = ['popular', ...PRESET_GROUPS];

interface PresetChipsProps {
  selectedChip: PresetChip | null;
  onSelect: (chip: PresetChip) => void;
}

export function PresetChips({ selectedChip, onSelect }: PresetChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      {CHIPS.map((chip) => (
        <PillButton
          key={chip}
          role="radio"
          aria-checked={chip === selectedChip}
          tone={chip === selectedChip ? 'primary' : 'secondary'}
          label={t(`presets.groups.${chip}`)}
          onPress={() => onSelect(chip)}
        />
      ))}
    </ChipBar>
  );
}
