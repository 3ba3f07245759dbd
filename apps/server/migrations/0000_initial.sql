CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"display_name" text NOT NULL,
	"phone" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_id_unique" UNIQUE("auth_id"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"name" text NOT NULL,
	"search_words" "tsvector" NOT NULL,
	"kind" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"position" "point" NOT NULL,
	"outline" "polygon"
);
--> statement-breakpoint
CREATE TABLE "street_points" (
	"name" text NOT NULL,
	"position" "point" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"device_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"type" text NOT NULL,
	"payload" jsonb NOT NULL,
	"read_by" uuid[] DEFAULT '{}' NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"phone_name" text,
	"has_notification_permission" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_key" text NOT NULL,
	"code_hash" text NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"is_issued_by_operator" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_signals" (
	"call_id" uuid NOT NULL,
	"sender" text NOT NULL,
	"sequence" integer NOT NULL,
	"signal" jsonb NOT NULL,
	"is_sent_to_watch" boolean DEFAULT false NOT NULL,
	CONSTRAINT "call_signals_call_id_sender_sequence_pk" PRIMARY KEY("call_id","sender","sequence")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"direction" text NOT NULL,
	"kind" text NOT NULL,
	"state" text DEFAULT 'ringing' NOT NULL,
	"device_id" uuid NOT NULL,
	"user_id" uuid,
	"session_id" uuid,
	"watch_connection_id" uuid,
	"declined_user_ids" uuid[] DEFAULT '{}' NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"connected_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"end_reason" text,
	"expires_at" timestamp (3) with time zone,
	"phone_expires_at" timestamp (3) with time zone,
	"watch_expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"device_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigserial NOT NULL,
	"sender_type" text NOT NULL,
	"sender_user_id" uuid,
	"kind" text NOT NULL,
	"body" text,
	"media_id" uuid,
	"duration_s" integer,
	"waveform" smallint[],
	"points" smallint,
	"status" text DEFAULT 'sent' NOT NULL,
	"sent_connection_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_device_id_id_pk" PRIMARY KEY("device_id","id")
);
--> statement-breakpoint
CREATE TABLE "read_markers" (
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "read_markers_user_id_device_id_pk" PRIMARY KEY("user_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"device_id" uuid NOT NULL,
	"type" text NOT NULL,
	"state" text DEFAULT 'queued' NOT NULL,
	"requested_by" uuid,
	"sent_connection_id" uuid,
	"required_connection_id" uuid,
	"result_media_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bind_code_failures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"short_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"imei" text NOT NULL,
	"protocol" text DEFAULT 'json' NOT NULL,
	"child_name" text NOT NULL,
	"birth_date" date NOT NULL,
	"photo_media_id" uuid,
	"color_index" smallint NOT NULL,
	"time_zone" text NOT NULL,
	"sim_number" text,
	"report_interval_min" smallint DEFAULT 1 NOT NULL,
	"step_goal" integer DEFAULT 6000 NOT NULL,
	"points_balance" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"bind_state" text NOT NULL,
	"bind_request_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"bind_expires_at" timestamp (3) with time zone,
	"bind_failure_reason" text,
	"bind_code" text,
	"is_bind_code_sent" boolean DEFAULT false NOT NULL,
	"bind_attempt_count" smallint DEFAULT 0 NOT NULL,
	"replaces_device_id" uuid,
	"replacement_request_id" uuid,
	"secret_hash" text,
	"connection_id" uuid,
	"online_until" timestamp (3) with time zone,
	"last_seen_at" timestamp (3) with time zone,
	"powered_off_at" timestamp (3) with time zone,
	"powered_off_by" uuid,
	"offline_alert_id" uuid,
	"battery_pct" smallint,
	"battery_recorded_at" timestamp (3) with time zone,
	"is_charging" boolean DEFAULT false NOT NULL,
	"charging_recorded_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	"worn_recorded_at" timestamp (3) with time zone,
	"is_battery_low" boolean DEFAULT false NOT NULL,
	"last_recorded_at" timestamp (3) with time zone,
	"zone_version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "devices_points_balance_not_negative" CHECK (points_balance >= 0)
);
--> statement-breakpoint
CREATE TABLE "imei_claims" (
	"connection_id" uuid PRIMARY KEY NOT NULL,
	"imei" text NOT NULL,
	"secret_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "families" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"admin_user_id" uuid NOT NULL,
	"invite_code" text NOT NULL,
	"invite_expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "families_admin_user_id_unique" UNIQUE("admin_user_id"),
	CONSTRAINT "families_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "invite_failures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"client_address" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "health_days" (
	"device_id" uuid NOT NULL,
	"date" date NOT NULL,
	"steps" integer,
	"exercise_min" smallint,
	"sleep_deep_min" smallint,
	"sleep_light_min" smallint,
	"awake_min" smallint,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "health_days_device_id_date_pk" PRIMARY KEY("device_id","date")
);
--> statement-breakpoint
CREATE TABLE "step_counters" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"imei" text NOT NULL,
	"value" integer NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "location_points" (
	"device_id" uuid NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" integer NOT NULL,
	"battery_pct" smallint,
	"source" text NOT NULL,
	CONSTRAINT "location_points_device_id_recorded_at_pk" PRIMARY KEY("device_id","recorded_at")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_id" uuid,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"zones" boolean NOT NULL,
	"arrivals" boolean NOT NULL,
	"low_battery" boolean NOT NULL,
	"offline" boolean NOT NULL,
	"watch_removed" boolean NOT NULL,
	"chat" boolean NOT NULL,
	"calls" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"device_id" uuid,
	"content" jsonb NOT NULL,
	"tag" text,
	"is_urgent" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"delivery_id" uuid NOT NULL,
	"token" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"receipt_due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_id" uuid NOT NULL,
	"sequence" bigserial NOT NULL,
	"media_id" uuid NOT NULL,
	"thumbnail_media_id" uuid NOT NULL,
	"requested_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reward_accounts" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"earned_total" integer DEFAULT 0 NOT NULL,
	"latest_reward_id" uuid,
	"goal" jsonb,
	"sent_connection_id" uuid
);
--> statement-breakpoint
CREATE TABLE "reward_entries" (
	"id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"from_user_id" uuid,
	"points" integer NOT NULL,
	"note" text,
	"sequence" bigserial NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reward_entries_device_id_id_pk" PRIMARY KEY("device_id","id")
);
--> statement-breakpoint
CREATE TABLE "sos_escalations" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"press_count" integer NOT NULL,
	"next_step" text NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sos_uplinks" (
	"device_id" uuid NOT NULL,
	"uplink_id" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sos_uplinks_device_id_uplink_id_pk" PRIMARY KEY("device_id","uplink_id")
);
--> statement-breakpoint
CREATE TABLE "watch_settings" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"contacts" jsonb NOT NULL,
	"alarms" jsonb NOT NULL,
	"quiet_blocks" jsonb NOT NULL,
	"sync_state" text NOT NULL,
	"command_id" uuid,
	"sent_connection_id" uuid
);
--> statement-breakpoint
CREATE TABLE "safe_zones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"device_id" uuid NOT NULL,
	"name" text NOT NULL,
	"icon" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	"alert_enter" boolean NOT NULL,
	"alert_exit" boolean NOT NULL,
	"days" smallint[] NOT NULL,
	"start_time" text,
	"end_time" text,
	"arrival_deadline" text,
	"arrival_paused_until" date,
	"next_deadline_at" timestamp (3) with time zone,
	"missed_deadline_at" timestamp (3) with time zone,
	"expected_at" timestamp (3) with time zone,
	"last_inside" boolean,
	"entered_at" timestamp (3) with time zone,
	"is_near_boundary" boolean DEFAULT false NOT NULL,
	"is_uncertain" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_signals" ADD CONSTRAINT "call_signals_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_user_id_users_id_fk" FOREIGN KEY ("sender_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_replaces_device_id_devices_id_fk" FOREIGN KEY ("replaces_device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_powered_off_by_users_id_fk" FOREIGN KEY ("powered_off_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "families" ADD CONSTRAINT "families_admin_user_id_users_id_fk" FOREIGN KEY ("admin_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_failures" ADD CONSTRAINT "invite_failures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_days" ADD CONSTRAINT "health_days_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "step_counters" ADD CONSTRAINT "step_counters_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_points" ADD CONSTRAINT "location_points_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tickets" ADD CONSTRAINT "push_tickets_delivery_id_push_deliveries_id_fk" FOREIGN KEY ("delivery_id") REFERENCES "public"."push_deliveries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_media_id_media_files_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_thumbnail_media_id_media_files_id_fk" FOREIGN KEY ("thumbnail_media_id") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_accounts" ADD CONSTRAINT "reward_accounts_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_entries" ADD CONSTRAINT "reward_entries_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_entries" ADD CONSTRAINT "reward_entries_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_escalations" ADD CONSTRAINT "sos_escalations_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_uplinks" ADD CONSTRAINT "sos_uplinks_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_settings" ADD CONSTRAINT "watch_settings_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safe_zones" ADD CONSTRAINT "safe_zones_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "places_outline_index" ON "places" USING gist ("outline");--> statement-breakpoint
CREATE INDEX "places_search_words_index" ON "places" USING gin ("search_words");--> statement-breakpoint
CREATE INDEX "street_points_position_index" ON "street_points" USING gist ("position");--> statement-breakpoint
CREATE INDEX "alerts_family_id_occurred_at_sequence_index" ON "alerts" USING btree ("family_id","occurred_at","sequence");--> statement-breakpoint
CREATE INDEX "alerts_device_id_index" ON "alerts" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "alerts_occurred_at_index" ON "alerts" USING btree ("occurred_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_challenges_account_key_created_at_index" ON "sign_in_challenges" USING btree ("account_key","created_at");--> statement-breakpoint
CREATE INDEX "calls_device_id_sequence_index" ON "calls" USING btree ("device_id","sequence");--> statement-breakpoint
CREATE INDEX "calls_user_id_index" ON "calls" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "calls_session_id_index" ON "calls" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "calls_open_device_id_unique" ON "calls" USING btree ("device_id") WHERE ended_at IS NULL;--> statement-breakpoint
CREATE INDEX "messages_device_id_sequence_index" ON "messages" USING btree ("device_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_sender_user_id_index" ON "messages" USING btree ("sender_user_id");--> statement-breakpoint
CREATE INDEX "messages_awaiting_delivery_index" ON "messages" USING btree ("device_id") WHERE status = 'sent' AND sender_type = 'user' AND kind IN ('text', 'voice');--> statement-breakpoint
CREATE INDEX "read_markers_device_id_index" ON "read_markers" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "commands_device_id_sequence_index" ON "commands" USING btree ("device_id","sequence");--> statement-breakpoint
CREATE INDEX "commands_requested_by_index" ON "commands" USING btree ("requested_by");--> statement-breakpoint
CREATE INDEX "commands_expires_at_index" ON "commands" USING btree ("expires_at") WHERE state IN ('queued', 'sent');--> statement-breakpoint
CREATE INDEX "bind_code_failures_short_id_index" ON "bind_code_failures" USING btree ("short_id");--> statement-breakpoint
CREATE INDEX "devices_family_id_index" ON "devices" USING btree ("family_id");--> statement-breakpoint
CREATE UNIQUE INDEX "devices_active_imei_unique" ON "devices" USING btree ("imei","bind_state") WHERE bind_state IN ('pending', 'bound');--> statement-breakpoint
CREATE INDEX "devices_short_id_index" ON "devices" USING btree (substr(imei, 5, 10));--> statement-breakpoint
CREATE INDEX "devices_replaces_device_id_index" ON "devices" USING btree ("replaces_device_id") WHERE replaces_device_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "devices_bind_expires_at_index" ON "devices" USING btree ("bind_expires_at") WHERE bind_expires_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "devices_online_until_index" ON "devices" USING btree ("online_until");--> statement-breakpoint
CREATE INDEX "devices_pending_offline_alert_index" ON "devices" USING btree ("id") WHERE online_until IS NULL AND offline_alert_id IS NULL AND powered_off_at IS NULL;--> statement-breakpoint
CREATE INDEX "imei_claims_imei_index" ON "imei_claims" USING btree ("imei");--> statement-breakpoint
CREATE INDEX "invite_failures_user_id_index" ON "invite_failures" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invite_failures_client_address_index" ON "invite_failures" USING btree ("client_address");--> statement-breakpoint
CREATE INDEX "memberships_family_id_index" ON "memberships" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "media_files_device_id_index" ON "media_files" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_session_id_index" ON "push_deliveries" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_tag_index" ON "push_deliveries" USING btree ("tag");--> statement-breakpoint
CREATE INDEX "push_deliveries_next_attempt_at_index" ON "push_deliveries" USING btree ("next_attempt_at") WHERE next_attempt_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "push_tickets_delivery_id_index" ON "push_tickets" USING btree ("delivery_id");--> statement-breakpoint
CREATE INDEX "push_tickets_receipt_due_at_index" ON "push_tickets" USING btree ("receipt_due_at");--> statement-breakpoint
CREATE INDEX "photos_device_id_sequence_index" ON "photos" USING btree ("device_id","sequence");--> statement-breakpoint
CREATE INDEX "photos_media_id_index" ON "photos" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "photos_thumbnail_media_id_index" ON "photos" USING btree ("thumbnail_media_id");--> statement-breakpoint
CREATE INDEX "photos_requested_by_index" ON "photos" USING btree ("requested_by");--> statement-breakpoint
CREATE INDEX "reward_entries_device_id_sequence_index" ON "reward_entries" USING btree ("device_id","sequence");--> statement-breakpoint
CREATE INDEX "reward_entries_from_user_id_device_id_created_at_index" ON "reward_entries" USING btree ("from_user_id","device_id","created_at");--> statement-breakpoint
CREATE INDEX "sos_escalations_due_at_index" ON "sos_escalations" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "safe_zones_device_id_index" ON "safe_zones" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "safe_zones_next_deadline_at_index" ON "safe_zones" USING btree ("next_deadline_at") WHERE next_deadline_at IS NOT NULL;