from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from pydantic import ValidationError

from dev.settings import DevelopmentSettings
from montsaya.questions.tasks import send_review_digest
from tests.network import open_hanging_port, open_refusing_port
from tests.questions.helpers import (
    QUESTION_TEXT,
    create_drafted_question,
    create_question,
    post_review,
)
from tests.tasks import run_task

EDITOR_EMAILS = ["first@example.com", "second@example.com"]


class Mailbox:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"

    def get_last_body(self):
        return message_from_bytes(self.envelopes[-1].content, policy=policy.default).get_content()


@pytest.fixture
def mailbox():
    mailbox = Mailbox()
    with open_refusing_port() as port:
        mailbox.port = port
    controller = Controller(mailbox, "127.0.0.1", port, ready_timeout=60)
    controller.start()
    yield mailbox
    controller.stop()


@pytest.fixture
def run_digest(make_app, mailbox):
    def run_digest_task(**overrides):
        mail_settings = {
            "editor_emails": EDITOR_EMAILS,
            "mail_sender": "app@example.com",
            "mail_server": "127.0.0.1",
            "mail_port": mailbox.port,
            "mail_use_tls": False,
        }
        run_task(make_app(**mail_settings | overrides), send_review_digest)

    return run_digest_task


def test_one_digest_reaches_every_editor_address(user, mailbox, run_digest):
    create_question(user)

    run_digest()

    assert [sorted(envelope.rcpt_tos) for envelope in mailbox.envelopes] == [EDITOR_EMAILS]


def test_digest_counts_the_waiting_questions(clock, app, user, mailbox, run_digest):
    create_drafted_question(app, user)
    create_question(user)

    run_digest()

    assert mailbox.get_last_body().splitlines()[6:10] == [
        "Questions waiting for review: 2",
        "With a draft: 1",
        "Without a draft: 1",
        "Oldest: 2026-03-02 09:30 (Myanmar time)",
    ]


def test_digest_quotes_no_question(user, mailbox, run_digest):
    create_question(user)

    run_digest()

    assert QUESTION_TEXT not in mailbox.get_last_body()


def test_no_digest_when_nothing_waits(user, editor, mailbox, run_digest):
    post_review(editor, create_question(user), "reject", version=1, reason="Not about baking.")

    run_digest()

    assert mailbox.envelopes == []


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(86_399, 1), (86_400, 2)])
def test_digest_repeats_after_a_day(
    clock, user, mailbox, run_digest, delay_seconds, expected_count
):
    create_question(user)
    run_digest()

    clock.shift(delay_seconds)
    run_digest()

    assert len(mailbox.envelopes) == expected_count


def test_new_question_triggers_a_new_digest(user, mailbox, run_digest):
    create_question(user)
    run_digest()

    create_question(user)
    run_digest()

    assert len(mailbox.envelopes) == 2


@pytest.mark.parametrize("open_port", [open_refusing_port, open_hanging_port])
def test_failed_digest_is_sent_by_the_next_run(user, mailbox, run_digest, open_port):
    create_question(user)
    with open_port() as port:
        run_digest(mail_port=port, mail_timeout_seconds=0.1)

    run_digest()

    assert len(mailbox.envelopes) == 1


def test_tls_setting_refuses_a_server_without_starttls(user, mailbox, run_digest):
    create_question(user)

    run_digest(mail_use_tls=True)

    assert mailbox.envelopes == []


def test_editor_emails_are_comma_separated(monkeypatch):
    monkeypatch.setenv("EDITOR_EMAILS", "first@example.com, second@example.com")

    assert DevelopmentSettings(mail_sender="app@example.com").editor_emails == EDITOR_EMAILS


def test_editor_emails_need_a_sender():
    with pytest.raises(ValidationError, match="required when EDITOR_EMAILS is set"):
        DevelopmentSettings(editor_emails=EDITOR_EMAILS)
