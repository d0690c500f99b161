-- Triggers keep the counts, so they stay right however a row comes or goes.
create function gallery.count_likes() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
    direction integer := case tg_op when 'INSERT' then 1 else -1 end;
    tally record;
begin
    for tally in
        select post_id, count(*) as likes, count(*) filter (where this_week) as week_likes
        from changed group by post_id order by post_id
    loop
        update gallery.posts set
            like_count = like_count + direction * tally.likes,
            week_like_count = week_like_count + direction * tally.week_likes,
            like_version = like_version + 1
        where id = tally.post_id;
    end loop;
    return null;
end $$;

create trigger count_added after insert on gallery.likes
referencing new table as changed for each statement execute function gallery.count_likes();

create trigger count_removed after delete on gallery.likes
referencing old table as changed for each statement execute function gallery.count_likes();

-- Takes likes older than seven days out of the week's counts. Reading "most loved" calls it, so the order needs no
-- scheduler. It never waits for a lock, and leaves a backlog of more than one batch to the next reader.
create function gallery.age_likes() returns void
language plpgsql set search_path = '' as $$
declare
    due record;
    aged integer;
begin
    for due in
        select post_id, array_agg(user_id) as user_ids from (
            select post_id, user_id from gallery.likes
            where this_week and liked_at < now() - interval '7 days'
            order by liked_at limit 2000
        ) oldest group by post_id
    loop
        perform from gallery.posts where id = due.post_id for no key update skip locked;
        continue when not found;
        update gallery.likes set this_week = false
        where post_id = due.post_id and user_id = any (due.user_ids)
            and this_week and liked_at < now() - interval '7 days';
        get diagnostics aged = row_count;
        update gallery.posts set week_like_count = week_like_count - aged where id = due.post_id;
    end loop;
end $$;

-- Records the caller's wish for a post (null: for all posts). False if a later one has already arrived.
create function gallery.accept_wish(for_post uuid, new_wish bigint) returns boolean
language plpgsql set search_path = '' as $$
declare
    caller uuid := auth.uid();
begin
    delete from gallery.wishes where user_id = caller and expires_at < now();
    if exists (
        select from gallery.wishes
        where user_id = caller and (post_id = for_post or post_id is null) and wish > new_wish
    ) then
        return false;
    end if;
    insert into gallery.wishes (user_id, post_id, wish) values (caller, for_post, new_wish)
    on conflict (user_id, post_id) do update set wish = excluded.wish, expires_at = excluded.expires_at;
    return true;
end $$;

create function public.set_liked(post_id uuid, liked boolean, wish bigint) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
    caller uuid := gallery.lock_caller();
    post gallery.posts;
begin
    select * into post from gallery.posts where id = post_id and shown for no key update;
    if not found then raise 'notFound'; end if;

    if gallery.accept_wish(post.id, wish) then
        if liked then
            insert into gallery.likes (post_id, user_id, species_id) values (post.id, caller, post.species_id)
            on conflict do nothing;
            if found then perform gallery.spend('likes_a_day'); end if;
        else
            delete from gallery.likes mine where mine.post_id = post.id and user_id = caller;
        end if;
        select * into post from gallery.posts where id = post_id;
    end if;

    return jsonb_build_object(
        'postId', post.id,
        'liked', exists (select from gallery.likes mine where mine.post_id = post.id and user_id = caller),
        'likeCount', post.like_count,
        'likeVersion', post.like_version
    );
end $$;

revoke all on function public.set_liked from public, anon;
grant execute on function public.set_liked to authenticated;
