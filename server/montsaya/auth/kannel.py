"""Sends sign-in codes through the sendsms interface of a Kannel gateway."""

import httpx
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from montsaya.auth.code_sender import CodeSenderError
from montsaya.auth.codes import CODE_LIFETIME
from montsaya.auth.models import Language

# Kannel silently truncates a message at 70 UTF-16 units. The code comes first, so that it shows
# in a notification and stays legible on a phone with a Zawgyi font.
MESSAGES = {
    Language.BURMESE: "{code} သည် Mont Saya ကုဒ်ပါ။ ဘယ်သူ့ကိုမှ မပြောပါနဲ့။",
    Language.ENGLISH: "{code} is your Mont Saya code. Do not share it.",
}
UCS2_CODING = "2"


class KannelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    # The address of smsbox, without /cgi-bin/sendsms.
    kannel_url: HttpUrl
    kannel_username: str
    kannel_password: SecretStr
    kannel_timeout_seconds: float = 10


class KannelCodeSender:
    def __init__(self, settings: KannelSettings) -> None:
        self.client = httpx.Client(
            base_url=str(settings.kannel_url),
            timeout=settings.kannel_timeout_seconds,
            headers={
                "X-Kannel-Username": settings.kannel_username,
                "X-Kannel-Password": settings.kannel_password.get_secret_value(),
                # Without the coding and the charset, Kannel accepts Burmese text and garbles it.
                "X-Kannel-Coding": UCS2_CODING,
                "Content-Type": "text/plain; charset=UTF-8",
                "X-Kannel-Validity": str(CODE_LIFETIME.seconds // 60),
            },
        )

    def send_code(self, phone: str, code: str, language: Language) -> None:
        try:
            response = self.client.post(
                "/cgi-bin/sendsms",
                headers={"X-Kannel-To": phone},
                content=MESSAGES[language].format(code=code),
            )
        except httpx.HTTPError as error:
            raise CodeSenderError(f"Kannel did not answer: {type(error).__name__}.") from error
        if response.status_code != httpx.codes.ACCEPTED:
            raise CodeSenderError(f"Kannel answered with status {response.status_code}.")
