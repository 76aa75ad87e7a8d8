import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        include: ["test/{rules,server,backoffice,simulation}/**/*.test.ts"],
        globalSetup: [
            "test/server/resilience/support/productionBuild.ts",
            "test/support/templateDatabase.ts",
        ],
        // Tests share no module state, and loading the server once a worker saves most of the run.
        isolate: false,
        // Each test has a pool of its own, and a stock PostgreSQL allows 100 connections.
        maxWorkers: 3,
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});
