"""Simulated drivers and a simulated rider, so that one person can try every flow."""
