ALTER TABLE tasks ADD COLUMN reply_count integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
UPDATE tasks SET reply_count = replies.total
FROM (SELECT task_id, count(*) AS total FROM task_responses WHERE event IS NULL GROUP BY task_id) replies
WHERE replies.task_id = tasks.id;
--> statement-breakpoint
CREATE FUNCTION count_reply() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE tasks SET reply_count = reply_count + 1 WHERE id = NEW.task_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_reply AFTER INSERT ON task_responses FOR EACH ROW
WHEN (NEW.event IS NULL) EXECUTE FUNCTION count_reply();
