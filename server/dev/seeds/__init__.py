"""Sample data. `dev.prepare` calls the idempotent `seed_data()` of each of its SEED_MODULES."""
