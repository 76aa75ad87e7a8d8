// Screen tests run as the iOS app and as the Android app. Those of logic that the two share are
// divided between them.

const LEFT_TO_THE_OTHER = {
    ios: ["accounts/balances", "plans/plans", "settings/settings"],
    android: [
        "beneficiaries/beneficiaries",
        "components/charts",
        "funds/fund",
        "plans/planOutlook",
        "trade/orders",
    ],
};

const SCRIPTS = "\\.[jt]sx?$";
const SHIPPED_UNCOMPILED =
    "@?react-native|@?expo|@react-navigation|standard-navigation|victory-native/lib";

function project(platform) {
    const { watchPlugins: _notPerProject, ...preset } = require(
        `jest-expo/${platform}/jest-preset`,
    );
    const [transformer, babelOptions] = preset.transform[SCRIPTS];
    return {
        ...preset,
        roots: ["<rootDir>/test/app"],
        testMatch: ["**/*.test.ts?(x)"],
        testPathIgnorePatterns: LEFT_TO_THE_OTHER[platform].map((name) => `/${name}.test`),
        setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.ts"],
        moduleNameMapper: {
            ...preset.moduleNameMapper,
            // Their CommonJS builds, which need no compiling.
            "^(victory[\\w-]*)/es$": "$1",
            "^lucide-react-native/icons/(.*)$":
                "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
        },
        transform: {
            ...preset.transform,
            [SCRIPTS]: [
                transformer,
                {
                    ...babelOptions,
                    plugins: ["./test/app/support/importAsRequire.cjs", "react-native-paper/babel"],
                },
            ],
        },
        transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED})`],
    };
}

module.exports = {
    projects: ["ios", "android"].map(project),
    maxWorkers: 2,
    // With a cold cache, a worker's first test also compiles the app.
    testTimeout: 240_000,
};
