"""Fills open shifts. It has no database access, and runs in a process of its own."""
