CREATE TABLE "asset_counts" (
	"org_id" uuid NOT NULL,
	"key_hash" integer NOT NULL,
	"count" integer NOT NULL,
	"place" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "asset_search" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"folder_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"bytes" bigint NOT NULL,
	"kind" text NOT NULL,
	"state" text NOT NULL,
	"folded_name" text collate "C" NOT NULL
);
--> statement-breakpoint
DROP INDEX "assets_folder_id_org_id_created_at_id_index";--> statement-breakpoint
DROP INDEX "assets_folded_name_index";--> statement-breakpoint
ALTER TABLE "asset_search" ADD CONSTRAINT "asset_search_id_assets_id_fk" FOREIGN KEY ("id") REFERENCES "public"."assets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "asset_counts_key_hash_index" ON "asset_counts" USING btree ("key_hash");--> statement-breakpoint
CREATE INDEX "asset_counts_org_id_place_index" ON "asset_counts" USING btree ("org_id","place");--> statement-breakpoint
CREATE INDEX "asset_search_org_id_index" ON "asset_search" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "asset_search_folded_name_index" ON "asset_search" USING gin ("folded_name" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
-- The cost steers the planner to the index, and away from calling this for each row.
CREATE OR REPLACE FUNCTION short_words(name text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
DECLARE
  words text[] := string_to_array(name, NULL);
BEGIN
  FOR at IN 2..length(name) LOOP
    words := words || (words[at - 1] || words[at]);
  END LOOP;
  RETURN words;
END $$;--> statement-breakpoint
CREATE INDEX "asset_search_short_words" ON "asset_search" USING gin (short_words(folded_name)) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "assets_in_place_by_created_at" ON "assets" USING btree ("org_id",coalesce(folder_id, org_id),"created_at","id");--> statement-breakpoint
CREATE INDEX "assets_of_kind_in_place_by_created_at" ON "assets" USING btree ("org_id",coalesce(folder_id, org_id),"kind","created_at","id");--> statement-breakpoint
CREATE INDEX "assets_org_id_kind_folded_name_id_index" ON "assets" USING btree ("org_id","kind","folded_name","id");--> statement-breakpoint
CREATE INDEX "assets_in_place_by_folded_name" ON "assets" USING btree ("org_id",coalesce(folder_id, org_id),"folded_name","id");--> statement-breakpoint
CREATE INDEX "assets_of_kind_in_place_by_folded_name" ON "assets" USING btree ("org_id",coalesce(folder_id, org_id),"kind","folded_name","id");--> statement-breakpoint
CREATE INDEX "assets_org_id_kind_bytes_id_index" ON "assets" USING btree ("org_id","kind","bytes","id");--> statement-breakpoint
CREATE INDEX "assets_in_place_by_bytes" ON "assets" USING btree ("org_id",coalesce(folder_id, org_id),"bytes","id");--> statement-breakpoint
CREATE INDEX "assets_of_kind_in_place_by_bytes" ON "assets" USING btree ("org_id",coalesce(folder_id, org_id),"kind","bytes","id");--> statement-breakpoint
CREATE INDEX "assets_folder_id_index" ON "assets" USING btree ("folder_id");--> statement-breakpoint
CREATE INDEX "assets_not_ready" ON "assets" USING btree ("org_id","state") WHERE state <> 'ready';--> statement-breakpoint
SELECT keep_counts('assets', 'asset_counts', 'org_id, folder_id, kind, state', $$
  SELECT org_id, place, kind, state
  FROM unnest(ARRAY[coalesce(folder_id, org_id), '00000000-0000-0000-0000-000000000000']) place
$$);--> statement-breakpoint
CREATE OR REPLACE FUNCTION keep_asset_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO asset_search (id, org_id, folder_id, created_at, bytes, kind, state, folded_name)
  VALUES (NEW.id, NEW.org_id, NEW.folder_id, NEW.created_at, NEW.bytes, NEW.kind, NEW.state,
    NEW.folded_name)
  ON CONFLICT (id) DO UPDATE SET folder_id = excluded.folder_id, created_at = excluded.created_at,
    bytes = excluded.bytes, kind = excluded.kind, state = excluded.state,
    folded_name = excluded.folded_name;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER asset_search_write
  AFTER INSERT OR UPDATE OF folder_id, created_at, bytes, kind, state, folded_name
  ON assets FOR EACH ROW EXECUTE FUNCTION keep_asset_search();--> statement-breakpoint
INSERT INTO asset_search (id, org_id, folder_id, created_at, bytes, kind, state, folded_name)
  SELECT id, org_id, folder_id, created_at, bytes, kind, state, folded_name FROM assets;
