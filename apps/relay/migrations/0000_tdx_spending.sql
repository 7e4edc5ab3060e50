CREATE TABLE "tdx_spending" (
	"day" date PRIMARY KEY NOT NULL,
	"points" double precision NOT NULL
);
