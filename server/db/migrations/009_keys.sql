-- The keys that stored data may be encrypted under, each with a text that only it can open.
create table key_versions (
    version integer primary key,
    sample text not null
);
