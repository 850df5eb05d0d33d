import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { Icon } from '@/components/Icon';
import { GROUP_COLORS } from '@/data/groupColors';
import { useTranslation } from '@/hooks/useTranslation';

interface ColorPickerProps {
  value: string;
  onChange: (hex: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('groups.color')} style={styles.grid}>
      {GROUP_COLORS.map(({ name, hex }) => (
        <Touchable
          key={hex}
          role="radio"
          aria-checked={hex === value}
          label={t(`groups.colors.${name}`)}
          onPress={() => onChange(hex)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: hex }]}>
            {hex === value && <Icon icon={Check} color="onMark" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 6 },
  swatch: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
