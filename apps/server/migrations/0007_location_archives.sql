CREATE INDEX "places_position_index" ON "places" USING gist ("position");--> statement-breakpoint
CREATE INDEX "media_files_device_id_byte_count_index" ON "media_files" USING btree ("device_id","byte_count");--> statement-breakpoint
CREATE TABLE "location_archives" (
	"device_id" uuid NOT NULL,
	"hour_start" timestamp (3) with time zone NOT NULL,
	"recorded_at" timestamp (3) with time zone[] NOT NULL,
	"lat" double precision[] NOT NULL,
	"lng" double precision[] NOT NULL,
	"accuracy_m" integer[] NOT NULL,
	"battery_pct" smallint[] NOT NULL,
	"source" text[] NOT NULL,
	"is_accuracy_assumed" boolean[] NOT NULL,
	"points_json" text,
	"samples_json" json,
	CONSTRAINT "location_archives_device_id_hour_start_pk" PRIMARY KEY("device_id","hour_start")
);
--> statement-breakpoint
DROP INDEX "media_files_device_id_index";--> statement-breakpoint
DROP INDEX "push_deliveries_next_attempt_at_index";--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD COLUMN "is_zone_alert" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD COLUMN "last_attempt_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "location_archives" ADD CONSTRAINT "location_archives_device_id_device_histories_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."device_histories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "push_deliveries_last_attempt_at_index" ON "push_deliveries" USING btree ("last_attempt_at");--> statement-breakpoint
CREATE INDEX "push_deliveries_due_index" ON "push_deliveries" USING btree ("is_urgent","is_zone_alert" DESC NULLS FIRST,"next_attempt_at") WHERE next_attempt_at IS NOT NULL;--> statement-breakpoint
-- A day is read a third faster with lz4 than with the default, pglz. A PostgreSQL built from source may lack it.
DO $$ BEGIN
	ALTER TABLE "location_archives" ALTER "points_json" SET COMPRESSION lz4, ALTER "samples_json" SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN NULL;
END $$;
