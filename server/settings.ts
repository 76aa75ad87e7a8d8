// The environment, checked once at start. docs/deployment.md describes each setting.

import { z } from "zod";
import { typed } from "../contract/common";
import { checkRoutingNumber } from "../rules/banks";
import { refuse } from "./refusals";

export interface CompanySettings {
    name: string;
    address: string;
    supportPhone: string;
    /** The employer identification number, as 12-3456789. */
    taxId: string;
    /** Where shareholders open the app, with no slash at the end. */
    appUrl: string;
    /** The bank that takes our ACH files. */
    bank: { name: string; routingNumber: string };
}

export type Environment = Record<string, string | undefined>;

const KEY = /^[1-9]\d*:[A-Za-z0-9+/]{43}=$/;

const text = z.string("is not set").trim();
const port = z.coerce.number("must be a port number").int().min(0).max(65535);
const webAddress = z.url({ protocol: /^https?$/, error: "must be an http or https address" });
const commaList = text.transform((list) => list.split(",").map((item) => item.trim()));

const encryptionKeys = commaList
    .refine((keys) => keys.every((key) => KEY.test(key)), {
        error: "must be like 1:KEY,2:KEY, each KEY made by `openssl rand -base64 32`",
    })
    .refine((keys) => new Set(keys.map((key) => parseInt(key))).size === keys.length, {
        error: "gives two keys the same version",
    })
    .transform((keys) => new Map(keys.map(versionAndKey)));

function versionAndKey(entry: string): [number, Buffer] {
    const [version, key = ""] = entry.split(":");
    return [Number(version), Buffer.from(key, "base64")];
}

const serverSettings = z.object({
    DATABASE_URL: text.regex(
        /^postgres(ql)?:\/\//,
        "must be like postgres://user:password@host:5432/fourbell",
    ),
    ENCRYPTION_KEYS: encryptionKeys,
    HOST: text.default("127.0.0.1"),
    PORT: port.default(4000),
    CONSOLE_HOST: text.default("127.0.0.1"),
    CONSOLE_PORT: port.default(4001),
    REQUESTS_PER_MINUTE: z.coerce.number("must be a number").int().min(1).default(3000),
    TRUSTED_PROXIES: commaList.default([]),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
    APP_URL: webAddress,
    COMPANY_NAME: text,
    COMPANY_ADDRESS: text,
    COMPANY_TAX_ID: text.regex(/^\d{2}-\d{7}$/, "must be like 12-3456789"),
    SUPPORT_PHONE: text,
    BANK_NAME: text,
    BANK_ROUTING_NUMBER: text.pipe(typed(checkRoutingNumber)),
});
export type Settings = z.infer<typeof serverSettings>;

export const mailSettings = z.object({
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be like smtps://user:password@host" }),
    MAIL_FROM: text,
});
export type MailSettings = z.infer<typeof mailSettings>;

export const smsSettings = z.object({
    SMS_URL: webAddress,
    SMS_USERNAME: text,
    SMS_PASSWORD: text,
    SMS_FROM: text,
});
export type SmsSettings = z.infer<typeof smsSettings>;

const productionSettings = serverSettings.extend(mailSettings.shape).extend(smsSettings.shape);
export type ProductionSettings = z.infer<typeof productionSettings>;

export function checkSettings<Checked>(
    schema: z.ZodType<Checked>,
    environment: Environment,
): Checked {
    const given = Object.entries(environment).filter(([, value]) => value?.trim());
    const result = schema.safeParse(Object.fromEntries(given));
    if (result.success) return result.data;
    const faults = result.error.issues.map(
        ({ path, message }) => `  ${path.join(".")}: ${message}`,
    );
    refuse({ code: "bad_settings", message: ["Fix these settings:", ...faults].join("\n") });
}

export function readSettings(environment: Environment): Settings {
    return checkSettings(serverSettings, environment);
}

export function readProductionSettings(environment: Environment): ProductionSettings {
    return checkSettings(productionSettings, environment);
}

export function readDatabaseUrl(environment: Environment): string {
    return checkSettings(serverSettings.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function companyFrom(settings: Settings): CompanySettings {
    return {
        name: settings.COMPANY_NAME,
        address: settings.COMPANY_ADDRESS,
        supportPhone: settings.SUPPORT_PHONE,
        taxId: settings.COMPANY_TAX_ID,
        appUrl: settings.APP_URL.replace(/\/$/, ""),
        bank: { name: settings.BANK_NAME, routingNumber: settings.BANK_ROUTING_NUMBER },
    };
}
