import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Has Android's Back run `onBack` rather than leave the screen, for as long as one is given. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
    const isFocused = useIsFocused();

    useEffect(() => {
        if (!onBack || !isFocused || Platform.OS !== "android") return undefined;
        const listener = BackHandler.addEventListener("hardwareBackPress", () => {
            onBack();
            return true;
        });
        return () => listener.remove();
    }, [onBack, isFocused]);
}
