CREATE TYPE "public"."set_status" AS ENUM('active', 'superseded');--> statement-breakpoint
CREATE TYPE "public"."slot" AS ENUM('taste', 'popular', 'acclaimed');--> statement-breakpoint
CREATE TABLE "catalog_version" (
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_usage" (
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"category" "category" NOT NULL,
	"sets_generated" integer NOT NULL,
	CONSTRAINT "daily_usage_user_id_day_category_pk" PRIMARY KEY("user_id","day","category")
);
--> statement-breakpoint
CREATE TABLE "recommendation_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"set_id" uuid NOT NULL,
	"slot" "slot" NOT NULL,
	"book_id" text NOT NULL,
	"score" numeric NOT NULL,
	"label" text NOT NULL,
	"reason" text NOT NULL,
	"reason_emphasis" text,
	"is_replaced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "recommendation_items_set_id_book_id_unique" UNIQUE("set_id","book_id")
);
--> statement-breakpoint
CREATE TABLE "recommendation_sets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" "category" NOT NULL,
	"status" "set_status" DEFAULT 'active' NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "recommendation_sets_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "recommendation_sets_idempotency" UNIQUE("user_id","category","idempotency_key")
);
--> statement-breakpoint
ALTER TABLE "daily_usage" ADD CONSTRAINT "daily_usage_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendation_items" ADD CONSTRAINT "recommendation_items_set_id_recommendation_sets_id_fk" FOREIGN KEY ("set_id") REFERENCES "public"."recommendation_sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendation_items" ADD CONSTRAINT "recommendation_items_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendation_sets" ADD CONSTRAINT "recommendation_sets_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "recommendation_items_one_per_slot" ON "recommendation_items" USING btree ("set_id","slot") WHERE NOT "recommendation_items"."is_replaced";--> statement-breakpoint
CREATE INDEX "recommendation_items_book_id_index" ON "recommendation_items" USING btree ("book_id");--> statement-breakpoint
CREATE UNIQUE INDEX "recommendation_sets_one_active" ON "recommendation_sets" USING btree ("user_id","category") WHERE "recommendation_sets"."status" = 'active';--> statement-breakpoint
CREATE INDEX "recommendation_sets_recency" ON "recommendation_sets" USING btree ("user_id","category","sequence_number");