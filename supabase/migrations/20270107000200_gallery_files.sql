-- incoming/<user id>/<post id>.jpg   uploaded by its owner, read only by moderation
-- photos/<post id>.jpg               the checked picture, written only by moderation
-- thumbnails/<post id>.jpg           made from the checked picture
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('gallery', 'gallery', false, 5242880, array['image/jpeg']);

-- A range in the "C" collation, which is what Storage indexes.
create function gallery.files_in(folder text) returns table (path text, post_id uuid, created_at timestamptz)
language sql stable as $$
    select name, substring(name from '/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg$')::uuid, created_at
    from storage.objects
    where bucket_id = 'gallery' and name collate "C" > folder || '/' and name collate "C" < folder || '0'
$$;

create function gallery.incoming_path(owner_id uuid, post_id uuid) returns text
language sql immutable set search_path = '' as $$
    select 'incoming/' || owner_id || '/' || post_id || '.jpg'
$$;

create function gallery.may_upload(new_path text) returns boolean
language sql stable security definer set search_path = '' as $$
    select new_path ~ ('^incoming/' || auth.uid() || '/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$')
        and (select count(*) from gallery.files_in('incoming/' || auth.uid()) where path <> new_path)
            < (select maximum from gallery.limits where name = 'waiting_files')
$$;

-- The only policy: a client can add a file, and never read, list, sign, replace or remove one.
create policy "Keepers add photos to their own incoming folder" on storage.objects
for insert to authenticated
with check (bucket_id = 'gallery' and gallery.may_upload(name));

create view gallery.files_of_deleted_posts as
select deleted.id, file.name as path
from gallery.deleted_posts deleted
join storage.objects file on file.bucket_id = 'gallery'
    and file.name = any (array['photos/' || deleted.id || '.jpg', 'thumbnails/' || deleted.id || '.jpg'])
where not deleted.swept;

-- Forgets what has expired, and names the files that no post needs, for the caller to remove: deleting their rows
-- here would leave the bytes behind. The list is worked out from what exists, so an interrupted sweep loses nothing.
create function public.sweep_gallery() returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
    delete from gallery.wishes
    where ctid = any (array(select ctid from gallery.wishes where expires_at < now() for update skip locked));
    delete from gallery.daily_use where day < (now() at time zone 'utc')::date;
    -- A check that was running at the deletion may still publish its files, so the post is watched for an hour.
    update gallery.deleted_posts deleted set swept = true
    where not swept and deleted_at < now() - interval '1 hour'
        and not exists (select from gallery.files_of_deleted_posts file where file.id = deleted.id);

    return to_jsonb(array(
        select path from gallery.files_of_deleted_posts
        union all
        select file.path
        from gallery.files_in('incoming') file
        left join gallery.posts post on post.id = file.post_id
        where case
            when post.id is not null
                then post.status <> 'pending' or file.path <> gallery.incoming_path(post.owner_id, post.id)
            else file.created_at < now() - interval '1 day'
                or exists (select from gallery.deleted_posts where id = file.post_id)
        end
        limit 500
    ));
end $$;

revoke all on function public.sweep_gallery from public, anon, authenticated;
grant execute on function public.sweep_gallery to service_role;
