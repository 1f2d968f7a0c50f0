import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

const TABS = [
  { name: 'index', label: 'Home', glyph: IconHome },
  { name: 'history', label: 'History', glyph: IconListDetails },
  { name: 'insights', label: 'Insights', glyph: IconChartBar },
  { name: 'settings', label: 'Settings', glyph: IconSettings },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const selectedName = state.routes[state.index]?.name;
  const barStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom - SPACING.xs, 0),
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ name, label, glyph }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon glyph={glyph} color={color} />
            <Text
              variant={isSelected ? 'footnoteBold' : 'footnote'}
              color={color}
              maximumScale={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
