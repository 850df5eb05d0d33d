import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { TAB_NAMES, type TabName } from '@/navigation/routes';
import { MAX_CONTENT_WIDTH, TAB_BAR_HEIGHT } from '@/theme/metrics';

const TAB_ICONS = {
  Dashboard: LayoutDashboard,
  Expenses: ReceiptText,
  Calendar: CalendarDays,
  Analysis: ChartPie,
  Settings,
};

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onSelect: (name: TabName) => void;
}

export const TabButton = memo(function TabButton({
  name,
  isSelected,
  onSelect,
}: TabButtonProps) {
  const { t } = useTranslation();
  const color = isSelected ? 'accentText' : 'muted';
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon icon={TAB_ICONS[name]} color={color} size={23} />
      <Text
        variant={isSelected ? 'tabStrong' : 'tab'}
        color={color}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TAB_NAMES.length,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
