-- A request about the account, such as a suspension or a settlement, has no order.
ALTER TABLE support_requests ALTER COLUMN order_id DROP NOT NULL;
