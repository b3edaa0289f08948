import pytest

from montsaya.auth.code_sender import CodeSenderError
from montsaya.auth.kannel import KannelCodeSender, KannelSettings
from montsaya.auth.models import Language
from tests.network import open_hanging_port, open_refusing_port, run_http_stub


@pytest.fixture
def gateway():
    with run_http_stub(202, "0: Accepted for delivery") as stub:
        yield stub


def send_code(url, language=Language.BURMESE, **overrides):
    settings = KannelSettings(
        kannel_url=url, kannel_username="montsaya", kannel_password="secret", **overrides
    )
    KannelCodeSender(settings).send_code("+959791234567", "012345", language)


def test_request_follows_the_sendsms_interface(gateway):
    send_code(gateway.url)

    [request] = gateway.requests
    assert request.path == "/cgi-bin/sendsms"
    assert request.headers["Content-Type"] == "text/plain; charset=UTF-8"
    assert {name: value for name, value in request.headers.items() if "Kannel" in name} == {
        "X-Kannel-Username": "montsaya",
        "X-Kannel-Password": "secret",
        "X-Kannel-To": "+959791234567",
        "X-Kannel-Coding": "2",
        "X-Kannel-Validity": "5",
    }


def test_message_is_in_the_requested_language(gateway):
    send_code(gateway.url, Language.ENGLISH)

    assert gateway.requests[0].body == b"012345 is your Mont Saya code. Do not share it."


@pytest.mark.parametrize("language", Language)
def test_message_starts_with_the_code_and_fits_one_sms(gateway, language):
    send_code(gateway.url, language)

    text = gateway.requests[0].body.decode()
    assert text.startswith("012345 ")
    assert len(text.encode("utf-16-le")) // 2 <= 70


def test_queued_message_counts_as_sent(gateway):
    gateway.response = (202, "3: Queued for later delivery")

    send_code(gateway.url)

    assert len(gateway.requests) == 1


@pytest.mark.parametrize("status", [400, 403, 503])
def test_refusal_raises_with_the_status(gateway, status):
    gateway.response = (status, "Refused")

    with pytest.raises(CodeSenderError, match=f"status {status}"):
        send_code(gateway.url)


def test_unreachable_gateway_raises():
    with open_refusing_port() as port, pytest.raises(CodeSenderError, match="ConnectError"):
        send_code(f"http://127.0.0.1:{port}")


def test_hung_gateway_times_out():
    with open_hanging_port() as port, pytest.raises(CodeSenderError, match="Timeout"):
        send_code(f"http://127.0.0.1:{port}", kannel_timeout_seconds=0.1)
