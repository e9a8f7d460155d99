"""Sample data. `dev.prepare` calls the idempotent `seed_data()` of each module, by name order."""
