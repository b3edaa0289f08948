from montsaya.auth.models import Language


class LoggingCodeSender:
    """Prints each code instead of sending an SMS. The end-to-end tests read this line."""

    def send_code(self, phone: str, code: str, language: Language) -> None:
        print(f"Sign-in code for {phone}: {code}", flush=True)
