"""Routes under /dev, which `dev.app` lists."""
