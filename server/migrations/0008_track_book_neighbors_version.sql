CREATE TRIGGER book_neighbors_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON book_neighbors
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version();
