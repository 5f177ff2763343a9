DROP INDEX "books_owner_id_index";--> statement-breakpoint
CREATE INDEX "books_owner_id_index" ON "books" USING btree ("owner_id") WHERE "books"."owner_id" IS NOT NULL;