import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  label: string;
  /** A value above 1 fills the bar. */
  fraction: number;
  color: string;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.min(fraction, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.raised }]}
    >
      {percent > 0 && (
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
