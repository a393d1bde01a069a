import httpx2

from tests.support.outage import APPLICATION_NAME, suspend_database
from tests.support.sign_in import extract_code
from tests.support.smtp import start_smtp_server

EMAIL = "ann@example.com"


def test_log_holds_no_code_token_or_request_body(
    start_servers, subscribe, database_url, factory, organisation
):
    factory.create_member(organisation, email=EMAIL)
    with start_smtp_server() as mailbox:
        [server] = start_servers(
            SMTP_PORT=str(mailbox.port), SMTP_SECURITY="none", PGAPPNAME=APPLICATION_NAME
        )
        httpx2.post(f"{server.url}/auth/code", json={"email": EMAIL})
    code = extract_code(mailbox.messages[0].get_content())
    credentials = {"email": EMAIL, "code": code}

    httpx2.post(f"{server.url}/auth/code", json={"email": EMAIL})
    with suspend_database(database_url):
        httpx2.post(f"{server.url}/auth/verify", json=credentials)
    token = httpx2.post(f"{server.url}/auth/verify", json=credentials).json()["token"]
    subscribe(server, {"Authorization": f"Bearer {token}"})

    log = server.read_log()
    assert "SMTP delivery" in log
    assert "Database unavailable" in log
    assert [secret for secret in (code, token, EMAIL) if secret in log] == []
