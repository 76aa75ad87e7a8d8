// Addresses and page titles. A screen has one address, whichever tab it was opened in.

import {
    type DocumentTitleOptions,
    findFocusedRoute,
    getPathFromState,
    getStateFromPath,
    type InitialState,
    type LinkingOptions,
} from "@react-navigation/native";
import {
    type AccessParams,
    ROUTES,
    SCREEN_NAMES,
    type ScreenName,
    type TabParams,
    TABS,
} from "./routes";

const prefixes = ["fourbell://"];

function pathsOf(names: ScreenName[]): Record<string, string> {
    return Object.fromEntries(names.map((name) => [name, ROUTES[name].path]));
}

const everyPath = { screens: pathsOf(SCREEN_NAMES) };

function addressOf(state: InitialState): string {
    const { name = "Home", params } = findFocusedRoute(state) ?? {};
    const tab = TABS.find((each) => name === `${each}Tab`);
    // A tab that has only ever shown its first screen has no state, and carries that screen's params.
    const carried = params as { params?: object } | undefined;
    const route = tab ? { name: tab, params: carried?.params } : { name, params };
    return getPathFromState({ routes: [route] }, everyPath);
}

export const tabLinks: LinkingOptions<TabParams> = {
    prefixes,
    config: {
        screens: Object.fromEntries(
            TABS.map((tab) => [
                `${tab}Tab`,
                {
                    initialRouteName: tab,
                    screens: pathsOf(SCREEN_NAMES.filter((name) => ROUTES[name].tab === tab)),
                },
            ]),
        ),
    },
    getPathFromState: addressOf,
    // An address that is none of ours opens Home.
    getStateFromPath: (path, config) =>
        getStateFromPath(path, config) ?? getStateFromPath("/", config),
};

export const accessLinks: LinkingOptions<AccessParams> = {
    prefixes,
    config: {
        initialRouteName: "SignIn",
        screens: {
            // Any other address shows Sign In and stays as it is, to open after signing in.
            SignIn: { path: "sign-in", alias: ["", "*"] },
            ForgotPassword: "forgot-password",
            Enroll: "enroll",
        },
    },
};

export const documentTitle: DocumentTitleOptions = {
    formatter: (options) => (options?.title ? `${options.title} · Fourbell` : "Fourbell"),
};
