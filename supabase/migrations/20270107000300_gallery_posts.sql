-- All that a client is ever told about a post.
create function gallery.post_json(post gallery.posts) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
    caller uuid := auth.uid();
begin
    return jsonb_build_object(
        'postId', post.id,
        'speciesId', post.species_id,
        'birdName', post.bird_name,
        'createdAt', to_char(post.created_at at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        'status', post.status,
        'hidden', post.hidden,
        'rejection', post.rejection,
        'likeCount', post.like_count,
        'likeVersion', post.like_version,
        'liked', exists (select from gallery.likes where post_id = post.id and user_id = caller),
        'mine', post.owner_id is not distinct from caller
    );
end $$;

create function public.create_post(post_id uuid, species_id text, bird_name text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
    caller uuid := gallery.lock_caller();
    post gallery.posts;
begin
    select * into post from gallery.posts where id = post_id;
    if not found then
        if exists (select from gallery.deleted_posts where id = post_id) then raise 'deleted'; end if;
        if not gallery.is_uploaded(post_id) then raise 'noFile'; end if;
        perform gallery.spend('posts_a_day');
        insert into gallery.posts (id, owner_id, species_id, bird_name)
        values (post_id, caller, create_post.species_id, create_post.bird_name)
        returning * into post;
    end if;
    if post.owner_id <> caller then raise 'notYours'; end if;
    return gallery.post_json(post);
end $$;

create function gallery.is_uploaded(post_id uuid) returns boolean
language sql stable set search_path = '' as $$
    select exists (
        select from storage.objects where bucket_id = 'gallery' and name = gallery.incoming_path(auth.uid(), post_id)
    )
$$;

create function public.my_post(post_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
    post gallery.posts;
begin
    select * into post from gallery.posts where id = post_id and owner_id = auth.uid();
    if not found then raise 'notFound'; end if;
    return gallery.post_json(post);
end $$;

-- A trigger, so that the files also go when the operator deletes a post or a whole identity.
create function gallery.remember_deleted_posts() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
    insert into gallery.deleted_posts (id) select id from removed on conflict do nothing;
    return null;
end $$;

create trigger remember_deleted after delete on gallery.posts
referencing old table as removed for each statement execute function gallery.remember_deleted_posts();

create function public.delete_post(post_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
    caller uuid := gallery.lock_caller();
begin
    delete from gallery.posts where id = post_id and owner_id = caller;
    if exists (select from gallery.posts where id = post_id) then raise 'notYours'; end if;
    if gallery.is_uploaded(post_id) then
        insert into gallery.deleted_posts (id) values (post_id) on conflict do nothing;
    end if;
end $$;

create function public.delete_my_data(wish bigint) returns void
language plpgsql security definer set search_path = '' as $$
declare
    caller uuid := gallery.lock_caller();
begin
    perform from gallery.posts
    where id = any (array(
        select id from gallery.posts where owner_id = caller
        union select post_id from gallery.likes where user_id = caller
        union select post_id from gallery.reports where user_id = caller
    ))
    order by id for update;

    delete from gallery.likes where user_id = caller;
    delete from gallery.reports where user_id = caller;
    delete from gallery.posts where owner_id = caller;
    -- A file named after someone else's post must not mark that post as deleted.
    insert into gallery.deleted_posts (id)
    select post_id from gallery.files_in('incoming/' || caller)
    where post_id is not null and not exists (select from gallery.posts where id = post_id)
    on conflict do nothing;

    delete from gallery.wishes earlier where user_id = caller and earlier.wish <= delete_my_data.wish;
    perform gallery.accept_wish(null, wish);
end $$;

-- Reserves a pending post for one check: the given one, or else the one that has been left waiting longest.
create function public.claim_post(post_id uuid) returns jsonb
language sql security definer set search_path = '' as $$
    update gallery.posts set check_after = now() + interval '1 minute'
    where status = 'pending' and check_after <= now() and id = coalesce(post_id, (
        select id from gallery.posts
        where status = 'pending' and check_after < now() - interval '1 minute'
        order by check_after limit 1
    ))
    returning jsonb_build_object('postId', id, 'path', gallery.incoming_path(owner_id, id))
$$;

-- The status stays 'pending' when the check could not run.
create function public.finish_check(post_id uuid, new_status text, reason text) returns void
language sql security definer set search_path = '' as $$
    update gallery.posts set status = new_status, rejection = reason, check_after = now()
    where id = post_id and status = 'pending'
$$;

revoke all on function public.create_post, public.my_post, public.delete_post, public.delete_my_data,
    public.claim_post, public.finish_check from public, anon, authenticated;
grant execute on function public.create_post, public.my_post, public.delete_post, public.delete_my_data
    to authenticated;
grant execute on function public.claim_post, public.finish_check to service_role;
