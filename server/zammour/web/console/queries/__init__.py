"""The statements of each section's list and detail pane. They select only what the page shows."""
