DROP INDEX "clients_business_id_name_key_index";--> statement-breakpoint
DROP INDEX "ledger_entries_business_id_date_index";--> statement-breakpoint
CREATE INDEX "clients_business_id_name_key_id_index" ON "clients" USING btree ("business_id","name_key","id");--> statement-breakpoint
CREATE INDEX "ledger_entries_report" ON "ledger_entries" USING btree ("business_id","date","id","kind","plan","service_cents","tip_cents","tax_cents","cash_cents","disputed_cents","processing_fee_cents","platform_fee_cents","commission_cents","subscription_cents","takings_cents","payable_cents");--> statement-breakpoint
CREATE INDEX "messages_business_id_client_id_position_index" ON "messages" USING btree ("business_id","client_id","position");