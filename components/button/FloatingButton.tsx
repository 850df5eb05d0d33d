import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components/button/Touchable';
import { Icon } from '@/components/Icon';
import { useColors } from '@/hooks/useColors';
import { CARD_GAP, FLOATING_BUTTON_SIZE, GUTTER, TAB_BAR_HEIGHT } from '@/theme/metrics';

export function FloatingButton(props: { label: string; onPress: () => void }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const themedStyle = {
    bottom: insets.bottom + TAB_BAR_HEIGHT + CARD_GAP,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  };
  return (
    <Touchable {...props} style={[styles.button, themedStyle]}>
      <Icon icon={Plus} color="onAccent" size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: FLOATING_BUTTON_SIZE / 2,
  },
});
