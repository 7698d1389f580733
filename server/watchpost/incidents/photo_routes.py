from pathlib import PurePath
from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import ALL_ROLES, STAFF_ROLES
from watchpost.core.database import read_transaction, write_transaction
from watchpost.core.files import Download, describe_download, read_upload, send_download, store_file
from watchpost.core.http import allow_upload, create_blueprint
from watchpost.incidents import queries, service
from watchpost.incidents.images import MAX_PHOTO_SIZE, convert_photo
from watchpost.incidents.models import IncidentPhoto
from watchpost.incidents.schemas import PhotoOut, PhotoUpload

blueprint = create_blueprint("incidents", name="incident_photos")


@blueprint.post("/incidents/<uuid:incident_id>/photos")
@require_roles(*STAFF_ROLES)
@allow_upload(MAX_PHOTO_SIZE)
@blueprint.input(PhotoUpload, location="files", arg_name="form")
@blueprint.output(PhotoOut, 201)
def upload_incident_photo(incident_id: UUID, form: PhotoUpload) -> PhotoOut:
    """Adds a JPEG, PNG or WebP photo. Sending an `id` again has no further effect."""
    actor = get_actor()
    with read_transaction(actor.company_id):
        queries.get_visible_incident(actor, incident_id)

    converted = convert_photo(read_upload(form.file, MAX_PHOTO_SIZE))
    name_stem = PurePath(form.file.filename or "photo").stem
    with (
        store_file(f"{name_stem}.jpg", converted.content) as stored_name,
        store_file(f"{name_stem}-thumbnail.jpg", converted.thumbnail_content) as thumbnail_name,
        write_transaction(actor.company_id),
    ):
        photo = IncidentPhoto(
            id=form.id,
            incident_id=incident_id,
            stored_name=stored_name,
            thumbnail_stored_name=thumbnail_name,
        )
        return PhotoOut.model_validate(service.add_photo(photo))


@blueprint.get("/incidents/<uuid:incident_id>/photos/<uuid:photo_id>")
@require_roles(*ALL_ROLES)
@blueprint.doc(responses=describe_download("image/jpeg"))
@transactional
def download_incident_photo(incident_id: UUID, photo_id: UUID) -> Response:
    photo = queries.get_visible_photo(get_actor(), incident_id, photo_id)
    return _send_jpeg(photo, photo.stored_name)


@blueprint.get("/incidents/<uuid:incident_id>/photos/<uuid:photo_id>/thumbnail")
@require_roles(*ALL_ROLES)
@blueprint.doc(responses=describe_download("image/jpeg"))
@transactional
def download_incident_thumbnail(incident_id: UUID, photo_id: UUID) -> Response:
    photo = queries.get_visible_photo(get_actor(), incident_id, photo_id)
    return _send_jpeg(photo, photo.thumbnail_stored_name)


def _send_jpeg(photo: IncidentPhoto, stored_name: str) -> Response:
    return send_download(Download(stored_name, "image/jpeg", f"photo-{photo.photo_index + 1}.jpg"))
