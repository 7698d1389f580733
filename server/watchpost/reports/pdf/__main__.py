"""Reads `Content` as JSON from stdin, and writes the PDF to stdout. Takes the files directory."""

import json
import sys
from pathlib import Path

from watchpost.reports.pdf.document import build_pdf

sys.stdout.buffer.write(build_pdf(json.load(sys.stdin.buffer), Path(sys.argv[1])))
