from io import BytesIO
from uuid import uuid4

from PIL import Image

PDF = b"%PDF-1.7\n1 0 obj<<>>endobj\n%%EOF\n"


class MemoryMediaGateway:
    """Keeps files in `files`. Every file counts as old enough for `list_keys`."""

    def __init__(self):
        self.files = {}

    async def write_file(self, key, content):
        self.files[key] = content

    async def read_file(self, key):
        if key not in self.files:
            raise FileNotFoundError(key)
        return self.files[key]

    async def delete_file(self, key):
        self.files.pop(key, None)

    async def list_keys(self, minimum_age):
        return list(self.files)


def build_image(size=(60, 40), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def send_upload(user, content, kind="image", key=None):
    form = {"key": str(key or uuid4()), "kind": kind}
    return user.post("/media", data=form, files={"file": ("upload", content)})


def upload_file(user, kind="image"):
    """Upload a valid file of `kind` and return its key."""
    return send_upload(user, PDF if kind == "pdf" else build_image(), kind).json()["key"]
