ALTER TABLE "playlist_versions" ALTER COLUMN "items" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "playlist_versions" ADD COLUMN "items_version" integer;--> statement-breakpoint
ALTER TABLE "playlist_versions" ADD COLUMN "positions" smallint[];