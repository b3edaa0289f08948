from io import BytesIO

from PIL import Image


def create_image(size, *, mode="RGB", color="orange", image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()
