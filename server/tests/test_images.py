from io import BytesIO

import gevent
import pytest
from PIL import ExifTags, Image

from montsaya.errors import ApiError
from montsaya.images import process_image
from tests.images import create_image

ROTATE_90_CLOCKWISE = 6


def process_and_open(data):
    return Image.open(BytesIO(process_image(data, 1000).data))


def get_image_error(data):
    with pytest.raises(ApiError) as raised:
        process_image(data, 1000)
    return raised.value.status, raised.value.code


def test_large_image_is_reduced_in_proportion():
    assert process_and_open(create_image((4000, 3000))).size == (1000, 750)


def test_small_image_is_not_enlarged():
    assert process_and_open(create_image((40, 30))).size == (40, 30)


def test_rotated_photo_becomes_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    assert process_and_open(create_image((40, 30), exif=exif)).size == (30, 40)


def test_gps_data_is_dropped():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    assert "exif" not in process_and_open(create_image((40, 30), exif=exif)).info


def test_transparent_pixels_become_white():
    data = create_image((8, 8), mode="RGBA", color=(0, 0, 0, 0), image_format="PNG")

    assert process_and_open(data).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg/>", create_image((8, 8), image_format="TIFF"), create_image((800, 600))[:2000]],
    ids=["empty", "svg", "tiff", "truncated"],
)
def test_other_content_is_refused(data):
    assert get_image_error(data) == (422, "invalid_image")


def test_file_above_10_mb_is_refused():
    assert get_image_error(bytes(10 * 1024 * 1024 + 1)) == (413, "image_too_large")


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)])
def test_image_above_50_megapixels_is_refused(size):
    data = create_image(size, mode="1", color=0, image_format="PNG")

    assert get_image_error(data) == (413, "image_too_large")


def test_other_greenlets_run_during_processing():
    data = create_image((4000, 3000), image_format="PNG")
    other_greenlet = gevent.spawn(lambda: "served")

    process_image(data, 1000)

    assert other_greenlet.value == "served"
