import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

export type TileIcons = readonly [left: IconName, center: IconName, right: IconName];

type TileIllustrationProps = {
  icons: TileIcons;
};

export function TileIllustration({ icons: [leftIcon, centerIcon, rightIcon] }: TileIllustrationProps) {
  const colors = useThemeColors();
  const gradientId = useId();

  return (
    <View aria-hidden className="h-[176px] w-[224px] self-center">
      <Svg width={224} height={176}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.5} />
            <Stop offset={0.65} stopColor={colors.primary} stopOpacity={0.13} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={112} cy={88} rx={112} ry={88} fill={`url(#${gradientId})`} />
      </Svg>
      <View className="absolute left-[20px] top-[46px] h-[54px] w-[54px] rotate-[-16deg] items-center justify-center rounded-[14px] bg-raised">
        <Icon name={leftIcon} size={28} />
      </View>
      <View className="absolute right-[25px] top-[47px] h-12 w-12 rotate-[15deg] items-center justify-center rounded-card bg-raised">
        <Icon name={rightIcon} size={24} />
      </View>
      <View className="absolute left-[73px] top-[62px] h-[78px] w-[78px] items-center justify-center rounded-[20px] bg-border">
        <Icon name={centerIcon} size={42} />
      </View>
    </View>
  );
}
