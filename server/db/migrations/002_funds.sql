-- Funds, their prices and distributions, and the days on which the exchange was shut.

create type fund_status as enum ('open', 'closed');

create table funds (
    id uuid primary key default gen_random_uuid(),
    ticker text not null unique check (ticker = upper(ticker)),
    name text not null,
    -- The two newest rows of navs, kept here because every balance needs them.
    nav numeric(10, 4),
    nav_date date,
    previous_nav numeric(10, 4),
    min_initial numeric(14, 2) not null check (min_initial >= 0),
    min_subsequent numeric(14, 2) not null check (min_subsequent >= 0),
    status fund_status not null default 'open',
    category text,
    objective text,
    expense_ratio numeric(7, 6),
    prospectus_url text
);

create table navs (
    fund_id uuid not null references funds,
    date date not null,
    nav numeric(10, 4) not null check (nav > 0),
    primary key (fund_id, date) include (nav)
);

create table distributions (
    id uuid primary key default gen_random_uuid(),
    fund_id uuid not null references funds,
    ex_date date not null,
    pay_date date not null check (pay_date >= ex_date),
    -- Dollars a share.
    income numeric(15, 9) not null check (income >= 0),
    short_gain numeric(15, 9) not null check (short_gain >= 0),
    long_gain numeric(15, 9) not null check (long_gain >= 0),
    -- Set once every holder has been paid.
    paid_at timestamptz,
    unique (fund_id, ex_date)
);

-- One-off closures; holidays follow from rules.
create table closures (
    date date primary key,
    reason text not null
);

insert into closures values
    ('2001-09-11', 'September 11 attacks'),
    ('2001-09-12', 'September 11 attacks'),
    ('2001-09-13', 'September 11 attacks'),
    ('2001-09-14', 'September 11 attacks'),
    ('2004-06-11', 'National day of mourning'),
    ('2007-01-02', 'National day of mourning'),
    ('2012-10-29', 'Hurricane Sandy'),
    ('2012-10-30', 'Hurricane Sandy'),
    ('2018-12-05', 'National day of mourning'),
    ('2025-01-09', 'National day of mourning');
