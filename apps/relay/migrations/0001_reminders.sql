CREATE TABLE "outgoing_messages" (
	"key" text PRIMARY KEY NOT NULL,
	"owner" text NOT NULL,
	"event" jsonb NOT NULL,
	"push" jsonb,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outcomes" (
	"key" text PRIMARY KEY NOT NULL,
	"status" jsonb NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"key" text PRIMARY KEY NOT NULL,
	"owner" text NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"route_id" text NOT NULL,
	"wish" jsonb NOT NULL,
	"channel" jsonb NOT NULL,
	"armed" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "relay_term" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"term" integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX "outcomes_by_expiry" ON "outcomes" USING btree ("expires_at");