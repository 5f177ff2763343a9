CREATE TABLE "book_neighbors" (
	"book_number" integer PRIMARY KEY NOT NULL,
	"book_id" text NOT NULL,
	"reader_count" integer NOT NULL,
	"reader_share" real NOT NULL,
	"neighbor_numbers" "bytea" NOT NULL,
	"lifts" "bytea" NOT NULL,
	"coefficients" "bytea" NOT NULL,
	CONSTRAINT "book_neighbors_book_id_unique" UNIQUE("book_id")
);
