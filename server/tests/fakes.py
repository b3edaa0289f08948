from dataclasses import dataclass

from montsaya.auth.code_sender import CodeSenderError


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
