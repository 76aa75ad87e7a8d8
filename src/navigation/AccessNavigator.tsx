import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";
import EnrollScreen from "../screens/access/EnrollScreen";
import ForgotPasswordScreen from "../screens/access/ForgotPasswordScreen";
import SignInScreen from "../screens/access/SignInScreen";
import { TypedLoginIdContext } from "../screens/access/typedLoginId";
import { navigationTheme } from "../theme/navigationTheme";
import { useTheme } from "../theme/themeContext";
import { accessLinks, documentTitle } from "./links";
import type { AccessParams } from "./routes";

const Stack = createNativeStackNavigator<AccessParams>();

const AT_SIGN_IN = { routes: [{ name: "SignIn" }] };

interface AccessNavigatorProps {
    /** Drops the last user's address, so that the next sign-in opens Home. */
    hasJustEnded: boolean;
}

export default function AccessNavigator({ hasJustEnded }: AccessNavigatorProps): ReactElement {
    const theme = useTheme();
    const typedLoginId = useState("");

    return (
        <NavigationContainer
            theme={navigationTheme(theme)}
            linking={accessLinks}
            documentTitle={documentTitle}
            initialState={hasJustEnded ? AT_SIGN_IN : undefined}
        >
            <TypedLoginIdContext value={typedLoginId}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen
                        name="SignIn"
                        component={SignInScreen}
                        options={{ title: "Sign in" }}
                    />
                    <Stack.Screen
                        name="ForgotPassword"
                        component={ForgotPasswordScreen}
                        options={{ title: "Forgot password" }}
                    />
                    <Stack.Screen
                        name="Enroll"
                        component={EnrollScreen}
                        options={{ title: "Set up online access" }}
                    />
                </Stack.Navigator>
            </TypedLoginIdContext>
        </NavigationContainer>
    );
}
