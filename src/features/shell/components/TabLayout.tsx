import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { strings } from '@/strings';
import type { IconRole } from '@/theme/icons';

const TAB_BAR_BASE_HEIGHT = 42;
const TAB_LABEL_HEIGHT = 16;

export function TabLayout(): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const height = TAB_BAR_BASE_HEIGHT + TAB_LABEL_HEIGHT * fontScale + bottom;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(strings.decks.title, 'decks')} />
      <Tabs.Screen name="settings" options={createTabOptions(strings.settings.title, 'settings')} />
    </Tabs>
  );
}

function createTabOptions(
  title: string,
  icon: IconRole,
): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <AppIcon icon={icon} size={22} color={focused ? 'accent' : 'foregroundMuted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText variant="caption" color={focused ? 'accent' : 'foregroundMuted'}>
        {title}
      </AppText>
    ),
  };
}
