CREATE TABLE `cached_queries` (
	`cache_key` text PRIMARY KEY NOT NULL,
	`endpoint_name` text NOT NULL,
	`device_id` text,
	`date` text,
	`updated_at_ms` integer NOT NULL,
	`data_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_drafts` (
	`device_id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`clip` text
);
--> statement-breakpoint
CREATE TABLE `outbox_entries` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`device_id` text NOT NULL,
	`content` text NOT NULL,
	`failed_attempt_count` integer DEFAULT 0 NOT NULL,
	`error_code` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_entries_id_unique` ON `outbox_entries` (`id`);