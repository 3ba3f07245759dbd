CREATE INDEX "alerts_read_by_index" ON "alerts" USING gin ("read_by") WITH (fastupdate=off) WHERE read_by <> '{}';--> statement-breakpoint
CREATE INDEX "alerts_sos_index" ON "alerts" USING btree ("family_id") WHERE type = 'sos';--> statement-breakpoint
CREATE INDEX "calls_declined_user_ids_index" ON "calls" USING gin ("declined_user_ids") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "devices_powered_off_by_index" ON "devices" USING btree ("powered_off_by") WHERE powered_off_by IS NOT NULL;--> statement-breakpoint
CREATE INDEX "push_deliveries_family_id_index" ON "push_deliveries" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_device_id_index" ON "push_deliveries" USING btree ("device_id");