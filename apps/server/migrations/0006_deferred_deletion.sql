CREATE TABLE "device_histories" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
-- A deleted device whose points remain also gets a row, through which retention finds them.
-- The recursion reads one index entry per device, where SELECT DISTINCT would read every point.
WITH RECURSIVE point_devices(id) AS (
	(SELECT device_id FROM location_points ORDER BY device_id LIMIT 1)
	UNION ALL
	SELECT (SELECT device_id FROM location_points WHERE device_id > previous.id ORDER BY device_id LIMIT 1)
	FROM point_devices AS previous
	WHERE previous.id IS NOT NULL
)
INSERT INTO device_histories (id)
SELECT id FROM devices UNION SELECT id FROM point_devices WHERE id IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "calls" DROP CONSTRAINT "calls_device_id_devices_id_fk";
--> statement-breakpoint
ALTER TABLE "messages" DROP CONSTRAINT "messages_device_id_devices_id_fk";
--> statement-breakpoint
ALTER TABLE "health_days" DROP CONSTRAINT "health_days_device_id_devices_id_fk";
--> statement-breakpoint
ALTER TABLE "media_files" DROP CONSTRAINT "media_files_device_id_devices_id_fk";
--> statement-breakpoint
ALTER TABLE "photos" DROP CONSTRAINT "photos_device_id_devices_id_fk";
--> statement-breakpoint
ALTER TABLE "reward_entries" DROP CONSTRAINT "reward_entries_device_id_devices_id_fk";
--> statement-breakpoint
ALTER TABLE "devices" ALTER COLUMN "id" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_device_id_device_histories_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."device_histories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_device_id_device_histories_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."device_histories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_id_device_histories_id_fk" FOREIGN KEY ("id") REFERENCES "public"."device_histories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_days" ADD CONSTRAINT "health_days_device_id_device_histories_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."device_histories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_device_id_device_histories_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."device_histories"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_device_id_device_histories_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."device_histories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_entries" ADD CONSTRAINT "reward_entries_device_id_device_histories_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."device_histories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_deleted_at_index" ON "users" USING btree ("deleted_at") WHERE deleted_at IS NOT NULL;