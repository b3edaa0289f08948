from dataclasses import dataclass

from montsaya.auth.code_sender import CodeSenderError
from montsaya.questions.drafter import AnswerDrafterError


@dataclass(frozen=True)
class SentCode:
    phone: str
    code: str
    language: str


class RecordingCodeSender:
    def __init__(self):
        self.sent_codes = []
        self.is_available = True

    def send_code(self, phone, code, language):
        if not self.is_available:
            raise CodeSenderError("The fake gateway is unavailable.")
        self.sent_codes.append(SentCode(phone, code, language))

    @property
    def last_code(self):
        return self.sent_codes[-1].code


class FixedAnswerDrafter:
    DRAFT = "The oven door was opened too early."

    def __init__(self):
        self.requests = []
        self.is_available = True
        # Runs in the middle of an attempt.
        self.on_request = lambda: None

    def draft_answer(self, request):
        self.requests.append(request)
        self.on_request()
        if not self.is_available:
            raise AnswerDrafterError("The fake model is unavailable.")
        return self.DRAFT
