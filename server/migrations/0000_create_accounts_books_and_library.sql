CREATE TYPE "public"."category" AS ENUM('fiction', 'nonfiction');--> statement-breakpoint
CREATE TYPE "public"."history_kind" AS ENUM('read', 'loved');--> statement-breakpoint
CREATE TYPE "public"."history_source" AS ENUM('burst', 'detail', 'search', 'import');--> statement-breakpoint
CREATE TABLE "magic_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"is_premium" boolean DEFAULT false NOT NULL,
	"premium_expires_at" timestamp (3) with time zone,
	"default_category" "category" DEFAULT 'fiction' NOT NULL,
	"taste_reset_at" timestamp (3) with time zone,
	CONSTRAINT "profiles_email_unique" UNIQUE("email"),
	CONSTRAINT "profiles_email_lowercase" CHECK ("profiles"."email" = lower("profiles"."email"))
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"link_verified_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "books" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"authors" text[] NOT NULL,
	"categories" text[] DEFAULT '{}' NOT NULL,
	"is_fiction" boolean,
	"description" text,
	"cover_url" text,
	"page_count" integer,
	"published_year" integer,
	"avg_rating" numeric(2, 1),
	"ratings_count" integer,
	"is_rating_approximate" boolean DEFAULT false NOT NULL,
	"isbn13" text,
	"info_link" text,
	"accolades" text[] DEFAULT '{}' NOT NULL,
	"series_name" text,
	"series_index" double precision,
	"is_box_set" boolean DEFAULT false NOT NULL,
	"goodreads_id" text,
	"owner_id" uuid,
	"fetched_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "books_category" CHECK ("books"."is_fiction" IS NOT NULL OR "books"."owner_id" IS NOT NULL),
	CONSTRAINT "books_avg_rating" CHECK ("books"."avg_rating" BETWEEN 0 AND 5),
	CONSTRAINT "books_ratings_count" CHECK ("books"."ratings_count" >= 0),
	CONSTRAINT "books_page_count" CHECK ("books"."page_count" > 0)
);
--> statement-breakpoint
CREATE TABLE "dismissals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"book_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "dismissals_user_id_book_id_unique" UNIQUE("user_id","book_id")
);
--> statement-breakpoint
CREATE TABLE "history_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"book_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"kind" "history_kind" NOT NULL,
	"rating" smallint,
	"finished_on" date,
	"source" "history_source" NOT NULL,
	CONSTRAINT "history_entries_user_id_book_id_unique" UNIQUE("user_id","book_id"),
	CONSTRAINT "history_entries_rating" CHECK ("history_entries"."rating" BETWEEN 1 AND 5)
);
--> statement-breakpoint
CREATE TABLE "record_clocks" (
	"user_id" uuid NOT NULL,
	"book_id" text NOT NULL,
	"history" timestamp (3) with time zone,
	"rating" timestamp (3) with time zone,
	"finished_on" timestamp (3) with time zone,
	"saved" timestamp (3) with time zone,
	"dismissed" timestamp (3) with time zone,
	CONSTRAINT "record_clocks_user_id_book_id_pk" PRIMARY KEY("user_id","book_id")
);
--> statement-breakpoint
CREATE TABLE "saved_books" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"book_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "saved_books_user_id_book_id_unique" UNIQUE("user_id","book_id")
);
--> statement-breakpoint
CREATE TABLE "taste_vectors" (
	"user_id" uuid NOT NULL,
	"category" "category" NOT NULL,
	"weights" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "taste_vectors_user_id_category_pk" PRIMARY KEY("user_id","category")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "books" ADD CONSTRAINT "books_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissals" ADD CONSTRAINT "dismissals_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissals" ADD CONSTRAINT "dismissals_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_entries" ADD CONSTRAINT "history_entries_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_entries" ADD CONSTRAINT "history_entries_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_clocks" ADD CONSTRAINT "record_clocks_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_clocks" ADD CONSTRAINT "record_clocks_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_books" ADD CONSTRAINT "saved_books_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_books" ADD CONSTRAINT "saved_books_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "taste_vectors" ADD CONSTRAINT "taste_vectors_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "magic_links_email_index" ON "magic_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "books_owner_id_index" ON "books" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "dismissals_user_id_created_at_id_index" ON "dismissals" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "dismissals_book_id_index" ON "dismissals" USING btree ("book_id");--> statement-breakpoint
CREATE INDEX "history_entries_user_id_created_at_id_index" ON "history_entries" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "history_entries_book_id_index" ON "history_entries" USING btree ("book_id");--> statement-breakpoint
CREATE INDEX "record_clocks_book_id_index" ON "record_clocks" USING btree ("book_id");--> statement-breakpoint
CREATE INDEX "saved_books_user_id_created_at_id_index" ON "saved_books" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "saved_books_book_id_index" ON "saved_books" USING btree ("book_id");