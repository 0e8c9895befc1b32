import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StoredImage } from './StoredImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

/** A stored image that fills its parent, and that a pinch or a double tap enlarges. */
export function ZoomableImage({ path, label }: { path: string | null; label: string }): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // From -1 to 1 across the part that overflows, so the image stays in view at any scale.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const overflow = (scale.get() - 1) / 2;
      if (overflow === 0) return;
      offsetX.set(clamp(offsetX.get() + changeX / (size.get().width * overflow), -1, 1));
      offsetY.set(clamp(offsetY.get() + changeY / (size.get().height * overflow), -1, 1));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: offsetX.get() * size.get().width * overflow },
        { translateY: offsetY.get() * size.get().height * overflow },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <StoredImage path={path} resizeMode="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
