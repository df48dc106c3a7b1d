import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

/** The look of a switch. The row that contains it has the role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View className={`w-[50px] rounded-full p-[3px] ${isOn ? 'bg-accent' : 'bg-controlTrack'}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-onScrim" />
      </Animated.View>
    </View>
  );
}
