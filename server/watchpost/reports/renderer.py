import json
import subprocess
import sys
from pathlib import Path
from threading import BoundedSemaphore

from watchpost.core.dependencies import get_config
from watchpost.reports.pdf.content import Content

_SERVER_DIRECTORY = Path(__file__).parents[2]
_TIMEOUT_SECONDS = 120
_process_slots = BoundedSemaphore(2)


class RenderError(Exception):
    pass


def render_pdf(content: Content) -> bytes:
    """Call this outside a transaction.

    ReportLab holds the GIL, so even in a thread it would slow every other request.
    """
    files_directory = get_config().files_directory.resolve()
    with _process_slots:
        result = subprocess.run(
            [sys.executable, "-m", "watchpost.reports.pdf", files_directory],
            input=json.dumps(content).encode(),
            capture_output=True,
            cwd=_SERVER_DIRECTORY,
            timeout=_TIMEOUT_SECONDS,
            check=False,
        )
    if result.returncode != 0:
        stderr = result.stderr.decode(errors="replace")
        raise RenderError(f"The renderer exited with returncode={result.returncode}: {stderr}")
    return result.stdout
