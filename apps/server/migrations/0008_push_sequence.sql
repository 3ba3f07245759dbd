CREATE SEQUENCE "public"."push_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
-- The constant default avoids a rewrite of the table, and makes the stored deliveries older than every new one.
ALTER TABLE "push_deliveries" ADD COLUMN "sequence" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "push_deliveries" ALTER COLUMN "sequence" SET DEFAULT nextval('push_sequence');
