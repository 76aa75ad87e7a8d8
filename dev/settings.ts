import { type Environment, readSettings, type Settings } from "../server/settings";

const DEV_KEY = Buffer.from("for development only, not secret").toString("base64");

const DEFAULTS: Environment = {
    DATABASE_URL: "postgres://postgres:postgres@127.0.0.1:5432/fourbell_dev",
    ENCRYPTION_KEYS: `1:${DEV_KEY}`,
    LOG_LEVEL: "warn",
    APP_URL: "http://localhost:8081",
    COMPANY_NAME: "Fourbell Funds",
    COMPANY_ADDRESS: "400 Bell Street, Madison, WI 53703",
    COMPANY_TAX_ID: "00-0000004",
    SUPPORT_PHONE: "(800) 555-0104",
    BANK_NAME: "First Sample Bank",
    BANK_ROUTING_NUMBER: "012345672",
};

export function devEnvironment(overrides: Environment = {}): Environment {
    return { ...DEFAULTS, ...process.env, ...overrides };
}

export function devSettings(overrides: Environment = {}): Settings {
    return readSettings(devEnvironment(overrides));
}
