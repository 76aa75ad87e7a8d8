-- Shareholders, how they sign in, and their banks. Columns ending in _sealed are encrypted.

-- A version 7 UUID, for tables that long jobs go through. See server/db/ids.ts.
create function ordered_id() returns uuid language sql as $$
    select (lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0')
        || '7' || substr(gen_random_uuid()::text, 16))::uuid
$$;

create table users (
    id uuid primary key default ordered_id(),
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
    created_at timestamptz not null,
    check ((login_id is null) = (password_hash is null))
);

-- The words of a name without case, accents or apostrophes, so "nguyen" finds Nguyễn.
create function name_words(name text) returns tsvector language sql immutable parallel safe as $$
    select to_tsvector('simple', regexp_replace(
        regexp_replace(
            translate(normalize(name, nfd), 'ŁłØøĐđ', 'lloodd'), '[\u0300-\u036f''’]', '', 'g'),
        '[[:punct:]]', ' ', 'g'))
$$;

-- What staff search by.
create index on users using gin (name_words(name));
create index on users (email);
create index on users (mobile_e164);
create index on users (tax_id_last4);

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

create table invitations (
    user_id uuid primary key references users,
    token_hash bytea not null unique,
    failed_tries integer not null,
    expires_at timestamptz not null
);

-- Keyed by a digest of what was typed and not by user, so that unknown IDs lock like real ones.
create table lockouts (
    login_key text primary key,
    failed_logins integer not null default 0,
    locked_until timestamptz,
    -- Until a code is entered, even trusted devices are asked for one.
    needs_code boolean not null default false,
    updated_at timestamptz not null
);

create type challenge_purpose as enum ('sign_in', 'reset', 'change');
create type challenge_status as enum ('open', 'used', 'void');

-- A one-time code that is waiting to be entered.
create table challenges (
    id uuid primary key,
    -- Null, like the recipient, for a reset that matched no one.
    user_id uuid references users,
    purpose challenge_purpose not null,
    status challenge_status not null default 'open',
    -- Challenges with the same key share one hourly allowance of codes.
    allowance_key text not null,
    recipient text,
    action text not null,
    -- Exactly what the code approves.
    subject_sealed text not null,
    code_hash text not null,
    failed_tries integer not null default 0,
    codes_sent integer not null default 1,
    sent_at timestamptz not null,
    created_at timestamptz not null
);
create index on challenges (user_id);
create index on challenges (allowance_key, sent_at);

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
    id uuid primary key default ordered_id(),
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
create index unverified_banks on bank_links (user_id) where not verified;
