-- Shareholders, how they sign in, and their banks. Columns ending in _sealed are encrypted.

create table users (
    id uuid primary key default gen_random_uuid(),
    -- Null until the shareholder sets up online access.
    login_id text unique check (login_id = lower(login_id)),
    password_hash text,
    name text not null,
    birth_date date not null,
    tax_id_sealed text not null,
    tax_id_last4 text not null,
    email text not null,
    mobile_e164 text,
    -- Texts go here, also while a newer number waits to be verified.
    verified_mobile_e164 text,
    mobile_verified boolean not null generated always as
        (coalesce(mobile_e164 = verified_mobile_e164, false)) stored,
    address_line1 text not null,
    address_line2 text,
    city text not null,
    state text not null,
    zip text not null,
    address_changed_at timestamptz,
    bank_changed_at timestamptz,
    -- Set by "This wasn't me" until staff clear it.
    disputed_at timestamptz,
    -- The shareholder's id in the system they were imported from.
    import_ref text unique,
    created_at timestamptz not null
);

create table preferences (
    user_id uuid primary key references users,
    edelivery_statements boolean not null default false,
    edelivery_tax boolean not null default false,
    sms_transactions boolean not null default false,
    sms_maintenance boolean not null default false,
    sms_profile boolean not null default false
);

create table consents (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    subject text not null,
    -- The account or plan that it was given for.
    subject_id uuid,
    version text not null,
    given boolean not null default true,
    created_at timestamptz not null
);
create index on consents (user_id);

-- Keyed by what was typed and not by user, so that unknown IDs lock like real ones.
create table lockouts (
    login_key text primary key,
    failed_logins integer not null,
    locked_until timestamptz,
    updated_at timestamptz not null
);

create table devices (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    label text not null,
    trusted boolean not null,
    token_hash bytea unique,
    unlock_hash bytea unique,
    last_seen timestamptz not null
);
create index on devices (user_id);

create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash bytea not null unique,
    user_id uuid not null references users,
    device_id uuid not null references devices on delete cascade,
    started_at timestamptz not null,
    active_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (device_id);

create type bank_account_type as enum ('checking', 'savings');

create table bank_links (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    bank_name text not null,
    routing_sealed text not null,
    account_sealed text not null,
    last4 text not null,
    account_type bank_account_type not null,
    verified boolean not null default false,
    failed_verifications integer not null default 0,
    created_at timestamptz not null,
    -- Removed links stay, since orders and payments name them.
    removed_at timestamptz
);
create index on bank_links (user_id);
