-- An assignee's row takes all the keys by which tasks sort, in place of "open" and "due_date".
DROP TRIGGER count_workload ON task_assignees;--> statement-breakpoint
DROP TRIGGER copy_to_assignees ON tasks;--> statement-breakpoint
DROP INDEX task_assignees_by_user;--> statement-breakpoint
ALTER TABLE task_assignees
  DROP COLUMN open,
  DROP COLUMN due_date,
  ADD COLUMN project_id uuid,
  ADD COLUMN status task_status,
  ADD COLUMN sort_day date,
  ADD COLUMN sort_rank bigint,
  ADD COLUMN created_at timestamp with time zone;
--> statement-breakpoint
UPDATE task_assignees SET (project_id, status, sort_day, sort_rank, created_at) =
  (SELECT project_id, status, sort_day, sort_rank, created_at FROM tasks WHERE id = task_id);
--> statement-breakpoint
CREATE INDEX task_assignees_in_order
ON task_assignees (user_id, status, sort_day, sort_rank, created_at, task_id, project_id);
--> statement-breakpoint
CREATE OR REPLACE FUNCTION copy_task_to_new_assignee() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT project_id, status, sort_day, sort_rank, created_at
  INTO NEW.project_id, NEW.status, NEW.sort_day, NEW.sort_rank, NEW.created_at
  FROM tasks WHERE id = NEW.task_id;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION copy_task_to_assignees() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE task_assignees SET (project_id, status, sort_day, sort_rank, created_at) =
    (NEW.project_id, NEW.status, NEW.sort_day, NEW.sort_rank, NEW.created_at)
  WHERE task_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER copy_to_assignees AFTER UPDATE ON tasks FOR EACH ROW
WHEN ((OLD.project_id, OLD.status, OLD.sort_day, OLD.sort_rank, OLD.created_at)
  IS DISTINCT FROM (NEW.project_id, NEW.status, NEW.sort_day, NEW.sort_rank, NEW.created_at))
EXECUTE FUNCTION copy_task_to_assignees();
--> statement-breakpoint
CREATE OR REPLACE FUNCTION count_workload() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change int := coalesce((NEW.status = 'open')::int, 0) - coalesce((OLD.status = 'open')::int, 0);
BEGIN
  IF change <> 0 THEN
    INSERT INTO workloads (user_id, open_tasks) VALUES (coalesce(NEW.user_id, OLD.user_id), change)
    ON CONFLICT (user_id) DO UPDATE SET open_tasks = workloads.open_tasks + change;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_workload AFTER INSERT OR UPDATE OF status OR DELETE ON task_assignees
FOR EACH ROW EXECUTE FUNCTION count_workload();
--> statement-breakpoint
-- Each letter and each pair of letters, for searches that are too short for a trigram.
CREATE FUNCTION letter_runs(key text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN string_to_array(key, NULL) || ARRAY(SELECT substr(key, place, 2) FROM generate_series(1, length(key) - 1) place);
--> statement-breakpoint
CREATE INDEX tasks_by_letters ON tasks USING gin (letter_runs(search));
