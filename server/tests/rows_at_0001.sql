-- Rows as the server stored them at revision 0001.
INSERT INTO organisations (id, name, timezone, max_booking_days, auto_release_minutes)
VALUES (gen_random_uuid(), 'Northwind', 'Europe/Berlin', 14, 15);

INSERT INTO users (id, email, has_signed_in)
VALUES (gen_random_uuid(), 'sean@example.com', true), (gen_random_uuid(), 'jörg@example.com', false);

INSERT INTO memberships (
    id, org_id, user_id, role, email, display_name, team, phone, share_location, sort_name, search_text
)
SELECT gen_random_uuid(), organisations.id, users.id, role, email, display_name, team, phone, true,
    sort_name, search_text
FROM organisations, users JOIN (VALUES
    ('sean@example.com', 'admin', 'Seán O’Brien', 'R&D', '+49 30 1234', 'sean o''brien', ' sean o''brien r&d'),
    ('jörg@example.com', 'employee', 'Jörg Müller', '', NULL, 'jorg muller', ' jorg muller ')
) AS people (email, role, display_name, team, phone, sort_name, search_text) USING (email);

INSERT INTO buildings (id, org_id, name) SELECT gen_random_uuid(), id, 'Harbour House' FROM organisations;

INSERT INTO files (id, org_id, purpose, content_type, content, width_px, height_px, created_at)
SELECT gen_random_uuid(), id, 'plan', 'image/jpeg', '', 40, 30, now() FROM organisations;

INSERT INTO floors (
    id, org_id, building_id, name, level, plan_file_id, dark_plan_file_id, match_app_colours,
    width_m, height_m, layout_version
)
SELECT gen_random_uuid(), buildings.org_id, buildings.id, 'Floor 4', 4, files.id, files.id, true, 40, 30, 1
FROM buildings, files;

INSERT INTO resources (id, org_id, floor_id, type, name, search_name, x, y, capacity, attributes, bookable, status)
SELECT gen_random_uuid(), org_id, id, 'room', 'Captain''s Cabin', 'captain''s cabin', 5, 5, 6, '{quiet}', true, 'active'
FROM floors;
