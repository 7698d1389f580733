"""Lays out a report. It runs in a subprocess, so it imports nothing else of the server."""
