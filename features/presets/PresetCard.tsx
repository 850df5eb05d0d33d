import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { Tile } from '@/components/expense/Tile';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Preset } from '@/data/presetCatalog';
import { getPresetName } from '@/features/presets/presetList';
import { useColors } from '@/hooks/useColors';
import { useGroups } from '@/hooks/useGroups';
import { useTranslation } from '@/hooks/useTranslation';
import { joinLabels } from '@/lib/text';
import { CARD_RADIUS } from '@/theme/metrics';

export const PRESET_CARD_MARGIN = 4;

interface PresetCardProps {
  preset: Preset;
  isAdded: boolean;
  onPress: (preset: Preset) => void;
}

export const PresetCard = memo(function PresetCard({
  preset,
  isAdded,
  onPress,
}: PresetCardProps) {
  const { t, language } = useTranslation();
  const colors = useColors();
  const name = getPresetName(preset, language);
  const category = useGroups().getCategory(preset.categoryId).label;
  const currency = t(`expense.currency.${preset.currency}`);

  return (
    <Touchable
      label={joinLabels(name, category, currency, isAdded && t('presets.added'))}
      onPress={() => onPress(preset)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Tile {...preset.mark} size={48} />
      <Text variant="captionStrong" textAlign="center" style={styles.name}>
        {name}
      </Text>
      <Text variant="small" numberOfLines={1}>
        {category}
      </Text>
      <Text variant="small">{currency}</Text>
      {isAdded && (
        <View style={styles.addedMark}>
          <Icon icon={CircleCheck} color="good" size={16} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 1,
    margin: PRESET_CARD_MARGIN,
    paddingTop: 14,
    paddingBottom: 10,
    paddingHorizontal: 3,
    borderRadius: CARD_RADIUS,
  },
  addedMark: { position: 'absolute', top: 5, right: 4 },
  name: { marginTop: 6, maxWidth: '100%' },
});
