import re

from tests.support.api import PASSWORD, Client, generate_email, read_json

NEW_PASSWORD = "another secret phrase"


def test_no_token_code_or_password_is_logged(start_api, smtp, isolated_engine):
    api = start_api()
    anonymous, email = Client(api.http), generate_email()
    credentials = {"email": email, "password": PASSWORD}
    signed_in = read_json(anonymous.post("/auth/signup", credentials | {"displayName": "Ravi"}))
    user, code = Client(api.http, signed_in), smtp.wait_for_code(email)
    password_change = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    requests = [
        ("/auth/login", credentials),
        ("/auth/login", credentials | {"unknown": NEW_PASSWORD}),
        ("/auth/verify", {"email": email, "code": code}),
        ("/auth/password-reset", credentials | {"code": code}),
        ("/auth/password-change", password_change),
        ("/auth/code", {"email": email}),
    ]

    status_codes = [user.post(*request).status_code for request in requests]
    second_code = smtp.wait_for_code(email)
    # These make the statements that carry a code or a password hash fail with a traceback.
    with isolated_engine.begin() as connection:
        for table_name in ("outbox_messages", "users"):
            connection.exec_driver_sql(f"ALTER TABLE {table_name} ADD CHECK (false) NOT VALID")
    reset = credentials | {"code": second_code}
    status_codes.append(user.post("/auth/password-reset", reset).status_code)
    status_codes.append(user.post("/auth/code", {"email": email}).status_code)
    read_json(anonymous.get("/health"))

    assert status_codes == [200, 422, 200, 422, 200, 204, 500, 500]
    log = api.log_path.read_text()
    assert "POST /auth/verify" in log
    assert "CheckViolation" in log
    secrets = [signed_in["token"], PASSWORD, NEW_PASSWORD, "$2b$", "Your Tickmark code"]
    assert [secret for secret in secrets if secret in log] == []
    assert {code, second_code}.isdisjoint(re.findall(r"\b\d{6}\b", re.sub(r"\[\d+]", "", log)))
