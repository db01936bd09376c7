CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- A walk-in may overlap, since the person is already in the chair.
ALTER TABLE bookings ADD CONSTRAINT bookings_never_overlap
  EXCLUDE USING gist (business_id WITH =, tstzrange(start, busy_until) WITH &&)
  WHERE (status IN ('booked', 'checked_in') AND source <> 'walk_in');
--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The ledger is append-only. Post a correcting entry.';
END
$$;
--> statement-breakpoint
CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
