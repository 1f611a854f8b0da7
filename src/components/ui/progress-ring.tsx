import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 1, drawn clockwise from the top. */
  progress: SharedValue<number>;
  size: number;
  strokeWidth: number;
  color: ColorToken;
  trackOpacity: number;
  children: ReactNode;
}

export function ProgressRing(props: ProgressRingProps): ReactNode {
  const { progress, size, strokeWidth, color, trackOpacity, children } = props;
  const stroke = usePalette()[color];
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', stroke, strokeWidth };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} opacity={trackOpacity} />
          <AnimatedCircle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
