import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { TabButton } from '@/app/TabButton';
import { useAppColorScheme, useColors } from '@/hooks/useColors';
import { TAB_NAMES } from '@/navigation/routes';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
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
        {TAB_NAMES.map((name) => (
          <TabButton
            key={name}
            name={name}
            isSelected={state.routes[state.index]?.name === name}
            onSelect={navigation.navigate}
          />
        ))}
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
});
