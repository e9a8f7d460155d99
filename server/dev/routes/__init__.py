"""Routes under /dev. The dev entry registers the `blueprint` of each module here."""
