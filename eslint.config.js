import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

/** Which of our folders each may import. Cycles are left to oxlint, which finds them far faster. */
const MAY_IMPORT = {
    rules: [],
    contract: ["rules"],
    src: ["rules", "contract"],
    server: ["rules", "contract"],
    backoffice: ["rules", "contract", "server"],
    production: ["rules", "contract", "server", "backoffice"],
    scripts: [],
    dev: ["rules", "contract", "server", "backoffice"],
    bench: ["rules", "contract", "server", "backoffice", "dev", "production", "scripts"],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), "test"];

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: folder,
    from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)),
}));

export default defineConfig([
    globalIgnores([
        "dist",
        "dist-phones",
        ".expo",
        ".cache",
        "test-results",
        "server/db/tables.ts",
    ]),
    expo,
    {
        files: ["**/*.{ts,tsx}"],
        rules: {
            ...Object.assign({}, ...typescriptConfigs.recommended.map((config) => config.rules)),
            "@typescript-eslint/explicit-function-return-type": [
                "error",
                { allowExpressions: true },
            ],
            "@typescript-eslint/no-non-null-assertion": "error",
            "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "import/no-restricted-paths": ["error", { zones }],
            "no-restricted-syntax": [
                "error",
                { selector: "TSEnumDeclaration", message: "Use a union." },
            ],
            // The type checker covers these, and they parse every dependency.
            "import/namespace": "off",
            "import/default": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
        },
    },
    {
        files: ["App.tsx", "index.ts", "src/**"],
        rules: {
            "@typescript-eslint/no-import-type-side-effects": "error",
            "@typescript-eslint/no-restricted-imports": [
                "error",
                {
                    patterns: [
                        {
                            regex: "^(zod|lucide-react-native|date-fns)$|/contract/",
                            allowTypeImports: true,
                            message:
                                "Only its types, or one of its files: the whole is too heavy for the app.",
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ["test/**"],
        rules: {
            "@typescript-eslint/explicit-function-return-type": "off",
            "expo/no-env-var-destructuring": "off",
            // Playwright reads what a fixture needs from this pattern.
            "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
        },
    },
]);
