from io import BytesIO

from PIL import ExifTags, Image

from montsaya.account.tasks import purge_account
from montsaya.questions.models import Answer, Question, QuestionPhoto
from montsaya.questions.tasks import draft_answer
from tests.images import create_image
from tests.questions.helpers import (
    post_photo,
)
from tests.responses import get_error
from tests.rows import count_rows
from tests.tasks import run_task


def test_non_image_is_refused(user):
    assert get_error(post_photo(user, b"%PDF-1.7")) == (422, "invalid_image")


def test_oversized_image_is_refused(user):
    data = create_image((10, 10)).ljust(10 * 1024 * 1024 + 1, b"\0")

    assert get_error(post_photo(user, data)) == (413, "image_too_large")


def test_stored_photo_is_upright_and_has_no_exif(user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (16.0, 48.0, 0.0)}
    photo_url = post_photo(user, create_image((2560, 1920), exif=exif)).json["photoUrl"]

    photo = Image.open(BytesIO(user.client.get(photo_url).data))

    assert photo.size == (960, 1280)
    assert dict(photo.getexif()) == {}


def test_only_the_asker_and_editors_get_the_photo(client, user, editor, sign_in):
    photo_url = post_photo(user, create_image((40, 30))).json["photoUrl"]

    clients = [user.client, editor.client, sign_in().client, client]

    assert [requester.get(photo_url).status_code for requester in clients] == [200, 200, 404, 401]


def test_account_deletion_removes_questions_answers_and_photos(app, user):
    run_task(app, draft_answer, post_photo(user, create_image((40, 30))).json["id"])

    user.client.delete("/account")
    run_task(app, purge_account, str(user.id))

    assert [count_rows(app, model) for model in (Question, Answer, QuestionPhoto)] == [0, 0, 0]
