-- The API does not expose this schema, and row security with no policy closes each table even if it did.
-- Clients reach the tables only through the functions in `public`, which act as the signed-in identity.
create schema gallery;

create table gallery.posts (
    id uuid primary key,
    owner_id uuid not null references auth.users on delete cascade,
    species_id text check (species_id ~ '^[a-z0-9_]{1,40}$'),
    bird_name text not null check (char_length(bird_name) between 1 and 40),
    created_at timestamptz not null default now(),
    status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
    rejection text check (rejection in ('unsafe', 'person', 'noBird', 'broken', 'location')),
    -- In the future while a check is running.
    check_after timestamptz not null default now(),
    hidden boolean not null default false,
    shown boolean not null generated always as (status = 'approved' and not hidden) stored,
    like_count integer not null default 0 check (like_count >= 0),
    week_like_count integer not null default 0 check (week_like_count >= 0),
    like_version bigint not null default 0,
    check ((status = 'rejected') = (rejection is not null))
);

create index posts_newest on gallery.posts (created_at, id) where shown;
create index posts_newest_of_species on gallery.posts (species_id, created_at, id) where shown;
create index posts_loved on gallery.posts (week_like_count, created_at, id) where shown and week_like_count > 0;
create index posts_loved_of_species on gallery.posts (species_id, week_like_count, created_at, id)
    where shown and week_like_count > 0;
create index posts_of_owner on gallery.posts (owner_id, created_at, id);
create index posts_pending on gallery.posts (check_after) where status = 'pending';

create table gallery.likes (
    post_id uuid not null references gallery.posts on delete cascade,
    user_id uuid not null references auth.users on delete cascade,
    -- A copy of the post's, which never changes, so that one index serves "liked by me" for a species.
    species_id text,
    liked_at timestamptz not null default now(),
    -- Whether the post's week_like_count still includes this like.
    this_week boolean not null default true,
    primary key (post_id, user_id)
);

create index likes_of_user on gallery.likes (user_id, liked_at, post_id);
create index likes_of_user_and_species on gallery.likes (user_id, species_id, liked_at, post_id);
create index likes_this_week on gallery.likes (liked_at) where this_week;

create table gallery.reports (
    post_id uuid not null references gallery.posts on delete cascade,
    user_id uuid not null references auth.users on delete cascade,
    reported_at timestamptz not null default now(),
    reviewed boolean not null default false,
    primary key (post_id, user_id)
);

create index reports_of_user on gallery.reports (user_id);

-- The latest wish that each identity has sent for a post, or for all of them where post_id is null.
create table gallery.wishes (
    user_id uuid not null references auth.users on delete cascade,
    post_id uuid,
    wish bigint not null,
    expires_at timestamptz not null default now() + interval '10 minutes',
    unique nulls not distinct (user_id, post_id)
);

-- An id is never used twice, so a late "create" cannot bring a deleted post back.
create table gallery.deleted_posts (
    id uuid primary key,
    deleted_at timestamptz not null default now(),
    swept boolean not null default false
);

create index deleted_posts_unswept on gallery.deleted_posts (deleted_at) where not swept;

create table gallery.limits (
    name text primary key,
    maximum integer not null
);

insert into gallery.limits
values ('posts_a_day', 500), ('likes_a_day', 5000), ('reports_a_day', 50), ('waiting_files', 200);

create table gallery.daily_use (
    user_id uuid not null references auth.users on delete cascade,
    limit_name text not null references gallery.limits,
    day date not null default (now() at time zone 'utc')::date,
    used integer not null default 1,
    primary key (user_id, limit_name, day)
);

create index daily_use_by_day on gallery.daily_use (day);

alter table gallery.posts enable row level security;
alter table gallery.likes enable row level security;
alter table gallery.reports enable row level security;
alter table gallery.wishes enable row level security;
alter table gallery.deleted_posts enable row level security;
alter table gallery.limits enable row level security;
alter table gallery.daily_use enable row level security;

-- Every write starts here. It takes the identity's lock, then posts in id order, then their likes and reports:
-- one order everywhere, so calls cannot deadlock.
create function gallery.lock_caller() returns uuid
language plpgsql set search_path = '' as $$
begin
    if auth.uid() is null then raise 'noIdentity'; end if;
    perform pg_advisory_xact_lock(hashtextextended(auth.uid()::text, 0));
    return auth.uid();
end $$;

create function gallery.spend(allowance text) returns void
language plpgsql set search_path = '' as $$
declare
    spent integer;
begin
    insert into gallery.daily_use as today (user_id, limit_name) values (auth.uid(), allowance)
    on conflict (user_id, limit_name, day) do update set used = today.used + 1
    returning used into spent;
    if spent > (select maximum from gallery.limits where name = allowance) then raise 'limit'; end if;
end $$;
