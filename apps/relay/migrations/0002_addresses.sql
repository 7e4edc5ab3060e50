CREATE TABLE "address_doors" (
	"town" integer NOT NULL,
	"number" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"way" text NOT NULL,
	"plate" text NOT NULL,
	"village" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_ways" (
	"town" integer NOT NULL,
	"doors" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"key" text NOT NULL,
	"road" text NOT NULL,
	"name" text NOT NULL,
	"lane" boolean NOT NULL,
	CONSTRAINT "address_ways_town_key_pk" PRIMARY KEY("town","key")
);
--> statement-breakpoint
CREATE TABLE "landmarks" (
	"source" text NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	"city" text,
	"town" integer,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "postal_roads" (
	"key" text NOT NULL,
	"road" text NOT NULL,
	"english" text NOT NULL,
	CONSTRAINT "postal_roads_key_road_pk" PRIMARY KEY("key","road")
);
--> statement-breakpoint
CREATE TABLE "postal_towns" (
	"town" integer PRIMARY KEY NOT NULL,
	"postcode" text NOT NULL,
	"english" text NOT NULL,
	"city_english" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "address_doors_by_way" ON "address_doors" USING btree ("town","way","number");--> statement-breakpoint
CREATE INDEX "address_ways_by_road" ON "address_ways" USING btree ("road" text_pattern_ops,"lane");