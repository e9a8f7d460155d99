"""A seeded simulation that kills and restarts each service while clients keep working."""
