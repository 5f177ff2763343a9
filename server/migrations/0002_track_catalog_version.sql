INSERT INTO catalog_version (version) VALUES (1);
--> statement-breakpoint
CREATE FUNCTION increment_catalog_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalog_version SET version = version + 1;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Readers' own books are not part of the catalog, and a statement that changes no row is no change.
CREATE FUNCTION increment_catalog_version_for_books() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM changed_books WHERE owner_id IS NULL) THEN
    UPDATE catalog_version SET version = version + 1;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER books_inserted AFTER INSERT ON books REFERENCING NEW TABLE AS changed_books
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version_for_books();
--> statement-breakpoint
CREATE TRIGGER books_updated AFTER UPDATE ON books REFERENCING NEW TABLE AS changed_books
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version_for_books();
--> statement-breakpoint
CREATE TRIGGER books_deleted AFTER DELETE ON books REFERENCING OLD TABLE AS changed_books
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version_for_books();
--> statement-breakpoint
CREATE TRIGGER books_truncated AFTER TRUNCATE ON books
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version();
