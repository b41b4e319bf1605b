CREATE TABLE "alert_counts" (
	"org_id" uuid NOT NULL,
	"key_hash" integer NOT NULL,
	"count" integer NOT NULL,
	"block" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zone_counts" (
	"org_id" uuid NOT NULL,
	"key_hash" integer NOT NULL,
	"count" integer NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rule_counts" (
	"org_id" uuid NOT NULL,
	"key_hash" integer NOT NULL,
	"count" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date
);
--> statement-breakpoint
CREATE TABLE "screen_counts" (
	"org_id" uuid NOT NULL,
	"key_hash" integer NOT NULL,
	"count" integer NOT NULL,
	"location_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "screen_search" (
	"screen_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"words" text collate "C" NOT NULL,
	"tag_ids" uuid[] NOT NULL,
	CONSTRAINT "screen_search_screen_id_pk" PRIMARY KEY("screen_id")
);
--> statement-breakpoint
DROP INDEX "screens_org_id_status_index";--> statement-breakpoint
DROP INDEX "screens_location_id_status_index";--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "is_news" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "screen_search" ADD CONSTRAINT "screen_search_screen_id_screens_id_fk" FOREIGN KEY ("screen_id") REFERENCES "public"."screens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_counts_key_hash_index" ON "alert_counts" USING btree ("key_hash");--> statement-breakpoint
CREATE INDEX "alert_counts_org_id_block_index" ON "alert_counts" USING btree ("org_id","block");--> statement-breakpoint
CREATE INDEX "zone_counts_key_hash_index" ON "zone_counts" USING btree ("key_hash");--> statement-breakpoint
CREATE INDEX "zone_counts_org_id_index" ON "zone_counts" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "rule_counts_key_hash_index" ON "rule_counts" USING btree ("key_hash");--> statement-breakpoint
CREATE INDEX "rule_counts_org_id_index" ON "rule_counts" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "screen_counts_key_hash_index" ON "screen_counts" USING btree ("key_hash");--> statement-breakpoint
CREATE INDEX "screen_counts_org_id_location_id_tag_id_index" ON "screen_counts" USING btree ("org_id","location_id","tag_id");--> statement-breakpoint
CREATE INDEX "screen_counts_org_id_tag_id_status_index" ON "screen_counts" USING btree ("org_id","tag_id","status");--> statement-breakpoint
CREATE INDEX "screen_search_org_id_index" ON "screen_search" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "screen_search_words_index" ON "screen_search" USING gin ("words" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "screen_search_tag_ids_index" ON "screen_search" USING gin ("tag_ids") WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "alert_reads_member_id_index" ON "alert_reads" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "schedule_rules_by_target" ON "schedule_rules" USING btree (coalesce(screen_id, location_id, tag_id, org_id));--> statement-breakpoint
CREATE INDEX "schedule_rules_org_id_start_date_index" ON "schedule_rules" USING btree ("org_id","start_date");--> statement-breakpoint
CREATE INDEX "schedule_rules_org_id_end_date_index" ON "schedule_rules" USING btree ("org_id","end_date");--> statement-breakpoint
CREATE INDEX "screens_failing_in_order" ON "screens" USING btree ("org_id","status","folded_location","location_id","folded_name","id") WHERE status <> 'online';--> statement-breakpoint
CREATE INDEX "screens_failing_since" ON "screens" USING btree ("org_id","status","status_since","id") WHERE status <> 'online';--> statement-breakpoint
CREATE INDEX "screens_location_id_status_status_since_index" ON "screens" USING btree ("location_id","status","status_since");--> statement-breakpoint
ALTER TABLE screens SET (fillfactor = 45);--> statement-breakpoint
SELECT keep_counts('screens', 'screen_counts', 'org_id, location_id, tag_ids, status', $$
  SELECT org_id, place AS location_id, tag_id, status
  FROM unnest(ARRAY[location_id, '00000000-0000-0000-0000-000000000000']) place,
    unnest(tag_ids || '00000000-0000-0000-0000-000000000000'::uuid) tag_id
$$);--> statement-breakpoint
SELECT keep_counts('alerts', 'alert_counts', 'org_id, sequence, is_news', $$
  SELECT org_id, sequence / 256 AS block WHERE is_news
$$);--> statement-breakpoint
SELECT keep_counts('locations', 'zone_counts', 'org_id, time_zone');--> statement-breakpoint
SELECT keep_counts('schedule_rules', 'rule_counts', 'org_id, start_date, end_date');--> statement-breakpoint
CREATE OR REPLACE FUNCTION keep_screen_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO screen_search (screen_id, org_id, words, tag_ids)
  VALUES (NEW.id, NEW.org_id, NEW.folded_name || ' ' || NEW.folded_location, NEW.tag_ids)
  ON CONFLICT (screen_id) DO UPDATE SET words = excluded.words, tag_ids = excluded.tag_ids;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER screen_search_write AFTER INSERT OR UPDATE OF folded_name, folded_location, tag_ids
  ON screens FOR EACH ROW EXECUTE FUNCTION keep_screen_search();--> statement-breakpoint
INSERT INTO screen_search (screen_id, org_id, words, tag_ids)
  SELECT id, org_id, folded_name || ' ' || folded_location, tag_ids FROM screens;
