PHONE = "+959791234567"


def create_authorized_client(app, access_token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
    return client


def post_code(client, phone=PHONE, language="my"):
    return client.post("/auth/code", json={"phone": phone, "language": language})


def post_verify(client, code, phone=PHONE, language="my"):
    return client.post("/auth/verify", json={"phone": phone, "code": code, "language": language})


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_profile(client, access_token):
    return client.get("/profile", headers={"Authorization": f"Bearer {access_token}"})


def get_wrong_code(code_sender):
    sent_codes = {sent.code for sent in code_sender.sent_codes}
    return next(code for code in map(str, range(100_000, 999_999)) if code not in sent_codes)


def post_wrong_codes(client, code_sender, attempt_count):
    """Return the response to the last attempt."""
    return [post_verify(client, get_wrong_code(code_sender)) for _ in range(attempt_count)][-1]
