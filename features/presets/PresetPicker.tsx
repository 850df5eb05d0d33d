import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { ScreenList } from '@/components/layout/ScreenList';
import { useScrollContentStyle } from '@/components/layout/useScrollContentStyle';
import { PRESET_CARD_MARGIN, PresetCard } from '@/features/presets/PresetCard';
import { PresetChips } from '@/features/presets/PresetChips';
import { listPresets, type PresetChip } from '@/features/presets/presetList';
import { useAddPreset } from '@/features/presets/useAddPreset';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useTranslation } from '@/hooks/useTranslation';
import { useExpenses } from '@/store/householdContext';
import { GUTTER } from '@/theme/metrics';

const MIN_COLUMN_WIDTH = 96;
const TABLET_COLUMN_WIDTH = 120;

function useColumnCount(): number {
  const { fontScale } = useWindowDimensions();
  const scaledWidth = useContentWidth() / fontScale;
  if (scaledWidth < 3 * MIN_COLUMN_WIDTH) return 2;
  return Math.max(3, Math.floor(scaledWidth / TABLET_COLUMN_WIDTH));
}

export function PresetPicker({
  onAddManually,
}: {
  onAddManually: (name: string) => void;
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedChip, setSelectedChip] = useState<PresetChip>('popular');
  const expenses = useExpenses();
  const addPreset = useAddPreset();
  const columnCount = useColumnCount();
  const { paddingBottom } = useScrollContentStyle();

  const name = query.trim();
  const presets = useMemo(() => listPresets(selectedChip, query), [selectedChip, query]);
  const addedKeys = useMemo(
    () => new Set(expenses.map(({ presetKey }) => presetKey)),
    [expenses]
  );

  function selectChip(chip: PresetChip) {
    setQuery('');
    setSelectedChip(chip);
  }

  return (
    <>
      <SearchField label={t('presets.search')} query={query} onChange={setQuery} />
      <PresetChips
        selectedChip={name === '' ? selectedChip : null}
        onSelect={selectChip}
      />
      <ScreenList
        data={presets}
        numColumns={columnCount}
        scrollResetKey={`${selectedChip}:${query}`}
        contentContainerStyle={{
          paddingHorizontal: GUTTER - PRESET_CARD_MARGIN,
          paddingBottom,
        }}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <PresetCard
            preset={item}
            isAdded={addedKeys.has(item.key)}
            onPress={addPreset}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={SearchX}
            title={t('common.noMatches')}
            message={t('presets.noMatchMessage')}
          >
            <Button
              label={t('presets.addByName', { name })}
              onPress={() => onAddManually(name)}
            />
          </EmptyState>
        }
      />
    </>
  );
}
