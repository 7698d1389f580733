from datetime import timedelta

from dev.seed.company import Sample
from dev.seed.drawings import draw_pdf
from watchpost.core.files import store_file
from watchpost.core.rows import add_row
from watchpost.documents.models import ClientDocument

_DOCUMENTS = [
    ("harbour", 80, "Service agreement", "Guarding and patrols at both sites, day and night."),
    ("harbour", 31, "Certificate of liability insurance", "Cover of 5,000,000 euros per claim."),
    ("harbour", 3, "Emergency and evacuation plan", "The assembly point is at the main gate."),
    ("linden", 60, "Service agreement", "Night patrols at the clinic, closing rounds at the mall."),
]


def seed(sample: Sample) -> None:
    for client_key, age_days, title, summary in _DOCUMENTS:
        client = sample.clients[client_key]
        content = draw_pdf(title, [f"{sample.company.name} for {client.name}", summary])
        with store_file(f"{title}.pdf", content) as stored_name:
            add_row(
                ClientDocument(
                    client_id=client.id,
                    title=title,
                    stored_name=stored_name,
                    content_type="application/pdf",
                    extension="pdf",
                    size_bytes=len(content),
                    uploaded_at=sample.current_time - timedelta(days=age_days),
                )
            )
