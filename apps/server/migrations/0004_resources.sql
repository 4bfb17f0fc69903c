CREATE TYPE relation AS ENUM ('partner', 'parent', 'child', 'friend', 'colleague', 'other');
CREATE TYPE preference_kind AS ENUM ('like', 'dislike', 'size', 'allergy', 'link');
CREATE TYPE date_event_type AS ENUM ('birthday', 'anniversary', 'tradition', 'other');
CREATE TYPE gift_idea_status AS ENUM ('idea', 'promised', 'given');

CREATE TABLE people (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    name text NOT NULL,
    relation relation NOT NULL,
    closeness integer NOT NULL CHECK (closeness BETWEEN 1 AND 5),
    birthday date,
    birth_year_known boolean NOT NULL,
    is_profile boolean NOT NULL
);

CREATE TABLE preferences (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
    kind preference_kind NOT NULL,
    label text NOT NULL,
    value text NOT NULL
);
CREATE INDEX ON preferences (person_id);

CREATE TABLE preference_shares (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    person_id uuid NOT NULL REFERENCES people ON DELETE CASCADE,
    revoked boolean NOT NULL
);
CREATE INDEX ON preference_shares (person_id);

CREATE TABLE date_events (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    person_id uuid REFERENCES people ON DELETE SET NULL,
    title text NOT NULL,
    type date_event_type NOT NULL,
    date date NOT NULL,
    year_known boolean NOT NULL,
    repeats_yearly boolean NOT NULL,
    reminder_days integer NOT NULL CHECK (reminder_days BETWEEN 0 AND 90),
    budget bigint CHECK (budget >= 0),
    currency text
);
CREATE INDEX ON date_events (person_id);

CREATE TABLE gift_ideas (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    person_id uuid REFERENCES people ON DELETE SET NULL,
    title text NOT NULL,
    note text NOT NULL,
    url text,
    price bigint CHECK (price >= 0),
    currency text,
    status gift_idea_status NOT NULL
);
CREATE INDEX ON gift_ideas (person_id);

CREATE TABLE promises (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    person_id uuid REFERENCES people ON DELETE SET NULL,
    title text NOT NULL,
    due_date date NOT NULL,
    done boolean NOT NULL,
    given_on date,
    date_event_id uuid REFERENCES date_events ON DELETE SET NULL,
    gift_idea_id uuid REFERENCES gift_ideas ON DELETE SET NULL,
    price bigint CHECK (price >= 0),
    currency text,
    bought boolean NOT NULL
);
CREATE INDEX ON promises (person_id);
CREATE INDEX ON promises (date_event_id);
CREATE INDEX ON promises (gift_idea_id);

CREATE TABLE wishlists (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    title text NOT NULL,
    sharing_enabled boolean NOT NULL
);

CREATE TABLE wish_items (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    wishlist_id uuid NOT NULL REFERENCES wishlists ON DELETE CASCADE,
    title text NOT NULL,
    note text NOT NULL,
    url text,
    price bigint CHECK (price >= 0),
    currency text NOT NULL,
    priority integer NOT NULL CHECK (priority BETWEEN 1 AND 3),
    splittable boolean NOT NULL,
    archived boolean NOT NULL
);
CREATE INDEX ON wish_items (wishlist_id);

CREATE TABLE goals (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    title text NOT NULL,
    deadline date,
    budget bigint CHECK (budget >= 0),
    spent bigint NOT NULL CHECK (spent >= 0),
    currency text
);

CREATE TABLE stages (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    goal_id uuid NOT NULL REFERENCES goals ON DELETE CASCADE,
    title text NOT NULL,
    sort_order integer NOT NULL
);
CREATE INDEX ON stages (goal_id);

CREATE TABLE tasks (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    goal_id uuid REFERENCES goals ON DELETE CASCADE,
    stage_id uuid REFERENCES stages ON DELETE SET NULL,
    date_event_id uuid REFERENCES date_events ON DELETE SET NULL,
    title text NOT NULL,
    assignee_id uuid REFERENCES users ON DELETE SET NULL,
    due_date date,
    done boolean NOT NULL
);
CREATE INDEX ON tasks (goal_id);
CREATE INDEX ON tasks (stage_id);
CREATE INDEX ON tasks (date_event_id);
CREATE INDEX ON tasks (assignee_id);

CREATE TABLE goal_ideas (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    goal_id uuid NOT NULL REFERENCES goals ON DELETE CASCADE,
    text text NOT NULL
);
CREATE INDEX ON goal_ideas (goal_id);

CREATE TABLE albums (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    title text NOT NULL,
    caption text NOT NULL,
    date date NOT NULL,
    date_event_id uuid REFERENCES date_events ON DELETE SET NULL
);
CREATE INDEX ON albums (date_event_id);

CREATE TABLE photos (
    id uuid PRIMARY KEY REFERENCES rows ON DELETE CASCADE,
    album_id uuid REFERENCES albums ON DELETE CASCADE,
    person_id uuid REFERENCES people ON DELETE CASCADE,
    wish_item_id uuid REFERENCES wish_items ON DELETE CASCADE,
    gift_idea_id uuid REFERENCES gift_ideas ON DELETE CASCADE,
    width integer NOT NULL,
    height integer NOT NULL,
    uploaded boolean NOT NULL DEFAULT false,
    CHECK (num_nonnulls(album_id, person_id, wish_item_id, gift_idea_id) = 1)
);
CREATE INDEX ON photos (album_id);
CREATE INDEX ON photos (person_id);
CREATE INDEX ON photos (wish_item_id);
CREATE INDEX ON photos (gift_idea_id);

-- Every optional reference between rows: the ON DELETE SET NULL columns above.
CREATE VIEW row_references (row_id, target_id) AS
SELECT id, person_id FROM date_events
UNION ALL SELECT id, person_id FROM gift_ideas
UNION ALL SELECT id, person_id FROM promises
UNION ALL SELECT id, date_event_id FROM promises
UNION ALL SELECT id, gift_idea_id FROM promises
UNION ALL SELECT id, stage_id FROM tasks
UNION ALL SELECT id, date_event_id FROM tasks
UNION ALL SELECT id, date_event_id FROM albums;
