create function public.report_post(post_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_variable
declare
    caller uuid := gallery.lock_caller();
begin
    -- Before the look at the post, so that repeating the report that hid it succeeds too.
    if exists (select from gallery.reports where reports.post_id = post_id and user_id = caller) then return; end if;
    perform from gallery.posts where id = post_id and shown for no key update;
    if not found then raise 'notFound'; end if;

    perform gallery.spend('reports_a_day');
    insert into gallery.reports (post_id, user_id) values (post_id, caller);
    if (select count(*) from gallery.reports where reports.post_id = post_id and not reviewed) >= 3 then
        update gallery.posts set hidden = true where id = post_id;
    end if;
end $$;

revoke all on function public.report_post from public, anon;
grant execute on function public.report_post to authenticated;

-- For the operator. A post stays hidden, and listed, when its reporters delete their data.
create view gallery.posts_to_review as
select post.id, post.hidden, coalesce(unreviewed.report_count, 0) as report_count, unreviewed.last_reported_at,
    post.bird_name, 'photos/' || post.id || '.jpg' as image_path, post.owner_id
from gallery.posts post
left join (
    select post_id, count(*) as report_count, max(reported_at) as last_reported_at
    from gallery.reports where not reviewed group by post_id
) unreviewed on unreviewed.post_id = post.id
where post.hidden or unreviewed.post_id is not null
order by post.hidden desc, unreviewed.last_reported_at;

-- For the operator. The reports are kept, so the same identities cannot hide the post again.
create function gallery.restore_post(restored_id uuid) returns void
language sql set search_path = '' as $$
    update gallery.posts set hidden = false where id = restored_id;
    update gallery.reports set reviewed = true where post_id = restored_id;
$$;
