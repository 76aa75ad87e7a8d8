import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";

const RISE_DISTANCE = 32;
const RISE_MS = 180;

/** An offset that brings a new surface up into place, unless the person asked for less motion. */
export function useRise(): Animated.Value {
    const [offset] = useState(() => new Animated.Value(RISE_DISTANCE));

    useEffect(() => {
        void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
            Animated.timing(offset, {
                toValue: 0,
                duration: isReduced ? 0 : RISE_MS,
                easing: Easing.out(Easing.cubic),
                useNativeDriver: Platform.OS !== "web",
            }).start();
        });
        return () => offset.stopAnimation();
    }, [offset]);

    return offset;
}
