import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { joinClassNames } from './class-names';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type TabBarProps = BottomTabBarProps & {
  /** The icon of each tab, by route name. */
  icons: Record<string, IconName>;
};

export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row bg-raised"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;

        function selectTab() {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (isSelected || event.defaultPrevented) return;
          playSelectionHaptic();
          navigation.navigate(route.name, route.params);
        }

        return (
          <Tab
            key={route.key}
            label={descriptors[route.key]?.options.title ?? route.name}
            icon={icons[route.name]}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

type TabProps = {
  label: string;
  icon: IconName | undefined;
  isSelected: boolean;
  onPress: () => void;
};

function Tab({ label, icon, isSelected, onPress }: TabProps) {
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pb-2 pt-2.5 active:opacity-70"
    >
      <View
        className={joinClassNames(
          'h-[34px] w-control items-center justify-center overflow-hidden rounded-button',
          isSelected && 'bg-selected',
        )}
      >
        {icon && <Icon name={icon} tone={isSelected ? 'onSelected' : 'muted'} />}
      </View>
      {/* Five labels share the width, so a label shrinks to fit rather than wrap. */}
      <Text
        variant="caption"
        tone={isSelected ? 'default' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}
