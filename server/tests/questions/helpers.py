import base64

from montsaya.questions.tasks import draft_answer
from tests.tasks import run_task

QUESTION_TEXT = "Why did my butter cake sink in the middle?"


def post_question(user, **fields):
    body = {"topic": "production_problems", "text": QUESTION_TEXT, **fields}
    return user.client.post("/questions", json=body)


def post_photo(user, data):
    return post_question(user, photo=base64.b64encode(data).decode())


def create_question(user, **fields):
    return post_question(user, **fields).json["id"]


def get_question(user, question_id):
    return user.client.get(f"/questions/{question_id}").json


def get_remaining_count(user):
    return user.client.get("/questions/quota").json["remainingCount"]


def post_review(editor, question_id, action, **body):
    return editor.client.post(f"/review/{question_id}/{action}", json=body)


def create_drafted_question(app, user):
    """The question is then `in_review` at version 2."""
    question_id = create_question(user)
    run_task(app, draft_answer, question_id)
    return question_id
