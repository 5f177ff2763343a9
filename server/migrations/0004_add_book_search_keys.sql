ALTER TABLE "books" ADD COLUMN "alternative_titles" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "books" ADD COLUMN "title_search_key" text GENERATED ALWAYS AS (build_title_search_key(title, alternative_titles, series_name)) STORED;--> statement-breakpoint
ALTER TABLE "books" ADD COLUMN "author_search_key" text GENERATED ALWAYS AS (build_author_search_key(authors)) STORED;--> statement-breakpoint
CREATE INDEX "books_title_search_key_index" ON "books" USING gin ("title_search_key" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "books_author_search_key_index" ON "books" USING gin ("author_search_key" gin_trgm_ops);