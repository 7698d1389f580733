from io import BytesIO

from PIL import Image

PDF_CONTENT = b"%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n"


def create_image(size=(40, 20), image_format="JPEG", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, "navy").save(buffer, image_format, **save_options)
    return buffer.getvalue()


def post_file(user, path, content, file_name, **fields):
    return user.request("POST", path, data=fields | {"file": (BytesIO(content), file_name)})


def list_stored_names(app):
    """The directory is shared by all tests of a session, so compare two results."""
    return {path.name for path in app.extensions["dependencies"].config.files_directory.iterdir()}
