CREATE FUNCTION copy_task_to_new_assignee() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT status = 'open', due_date INTO NEW.open, NEW.due_date FROM tasks WHERE id = NEW.task_id;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER copy_task BEFORE INSERT ON task_assignees
FOR EACH ROW EXECUTE FUNCTION copy_task_to_new_assignee();
--> statement-breakpoint
CREATE FUNCTION copy_task_to_assignees() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE task_assignees SET open = NEW.status = 'open', due_date = NEW.due_date WHERE task_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER copy_to_assignees AFTER UPDATE ON tasks FOR EACH ROW
WHEN (OLD.status <> NEW.status OR OLD.due_date IS DISTINCT FROM NEW.due_date)
EXECUTE FUNCTION copy_task_to_assignees();
--> statement-breakpoint
CREATE FUNCTION count_workload() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change int := coalesce(NEW.open::int, 0) - coalesce(OLD.open::int, 0);
BEGIN
  IF change <> 0 THEN
    INSERT INTO workloads (user_id, open_tasks) VALUES (coalesce(NEW.user_id, OLD.user_id), change)
    ON CONFLICT (user_id) DO UPDATE SET open_tasks = workloads.open_tasks + change;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_workload AFTER INSERT OR UPDATE OF open OR DELETE ON task_assignees
FOR EACH ROW EXECUTE FUNCTION count_workload();
--> statement-breakpoint
CREATE FUNCTION count_deadline() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deadlines (due_date, open_tasks)
  SELECT day, sum(change)
  FROM (VALUES (OLD.due_date, OLD.status, -1), (NEW.due_date, NEW.status, 1)) moves (day, status, change)
  WHERE day IS NOT NULL AND status = 'open'
  GROUP BY day HAVING sum(change) <> 0 ORDER BY day
  ON CONFLICT (due_date) DO UPDATE SET open_tasks = deadlines.open_tasks + excluded.open_tasks;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_deadline AFTER INSERT OR UPDATE OF status, due_date OR DELETE ON tasks
FOR EACH ROW EXECUTE FUNCTION count_deadline();
--> statement-breakpoint
CREATE FUNCTION move_files_with_owner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE files SET project_id = NEW.project_id
  WHERE owner_type = TG_ARGV[0]::owner_type AND owner_id = ANY (
    CASE TG_ARGV[0] WHEN 'task_response' THEN ARRAY(SELECT id FROM task_responses WHERE task_id = NEW.id)
    ELSE ARRAY[NEW.id] END);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER move_files AFTER UPDATE ON tasks FOR EACH ROW
WHEN (OLD.project_id IS DISTINCT FROM NEW.project_id) EXECUTE FUNCTION move_files_with_owner('task_response');
--> statement-breakpoint
CREATE TRIGGER move_files AFTER UPDATE ON expenses FOR EACH ROW
WHEN (OLD.project_id IS DISTINCT FROM NEW.project_id) EXECUTE FUNCTION move_files_with_owner('expense');
--> statement-breakpoint
CREATE TRIGGER move_files AFTER UPDATE ON meetings FOR EACH ROW
WHEN (OLD.project_id IS DISTINCT FROM NEW.project_id) EXECUTE FUNCTION move_files_with_owner('meeting');
