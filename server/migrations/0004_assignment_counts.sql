CREATE TABLE "assignment_counts" (
	"org_id" uuid NOT NULL,
	"key_hash" integer NOT NULL,
	"count" integer NOT NULL,
	"assigned_id" uuid
);
--> statement-breakpoint
CREATE INDEX "assignment_counts_key_hash_index" ON "assignment_counts" USING btree ("key_hash");--> statement-breakpoint
CREATE INDEX "assignment_counts_org_id_assigned_id_index" ON "assignment_counts" USING btree ("org_id","assigned_id");--> statement-breakpoint
SELECT keep_counts('screens', 'assignment_counts', 'org_id, assigned_id');
