DROP INDEX "push_deliveries_next_attempt_at_index";--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD COLUMN "last_attempt_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "places_position_index" ON "places" USING gist ("position");--> statement-breakpoint
CREATE INDEX "push_deliveries_last_attempt_at_index" ON "push_deliveries" USING btree ("last_attempt_at");--> statement-breakpoint
CREATE INDEX "push_deliveries_is_urgent_next_attempt_at_index" ON "push_deliveries" USING btree ("is_urgent","next_attempt_at") WHERE next_attempt_at IS NOT NULL;