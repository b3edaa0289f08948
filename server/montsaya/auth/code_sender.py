from typing import Protocol, cast

from flask import current_app

from montsaya.auth.models import Language


class CodeSenderError(Exception):
    """The gateway did not accept the message. The text names neither the phone nor the code."""


class CodeSender(Protocol):
    def send_code(self, phone: str, code: str, language: Language) -> None:
        """Deliver `code` to the E.164 number `phone`, or raise `CodeSenderError`."""


def get_code_sender() -> CodeSender:
    return cast(CodeSender, current_app.extensions["code_sender"])
