import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAppColorScheme, useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_CONTENT_WIDTH, TAB_BAR_HEIGHT } from '@/theme/metrics';

const TABS = [
  { name: 'Dashboard', icon: LayoutDashboard },
  { name: 'Expenses', icon: ReceiptText },
  { name: 'Calendar', icon: CalendarDays },
  { name: 'Analysis', icon: ChartPie },
  { name: 'Settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const themedStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.tabBar,
    borderTopColor: colors.hairline,
  };

  return (
    <BlurView intensity={70} tint={colorScheme} style={styles.container}>
      <View role="tablist" style={[styles.bar, themedStyle]}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accentText' : 'muted';
          const label = t(`tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              label={label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size={23} />
              <Text
                variant={isSelected ? 'smallStrong' : 'small'}
                fontSize={11}
                color={color}
                allowFontScaling={false}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
