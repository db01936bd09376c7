ALTER TABLE "bookings" ADD COLUMN "paid_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "added_tip_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "charged_back_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "bookings" SET "paid_cents" = collected.cents
FROM (
  SELECT booking_id, sum(amount_cents - refunded_cents) AS cents
  FROM "payments" WHERE paid_at IS NOT NULL GROUP BY booking_id
) AS collected
WHERE collected.booking_id = "bookings".id;
