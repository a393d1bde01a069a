import asyncio
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.server_process import find_free_port
from floorspot.mail import Mail, MailUnavailableError, RecipientRefusedError, SmtpMailer
from floorspot.settings import SmtpSettings
from tests.support.smtp import start_smtp_server

MAIL = Mail(to="ann@example.com", subject="Grüße", text="Schöne Grüße\n")
SERVER_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture(scope="module")
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture(scope="module")
def ca_file(certificate_authority):
    with certificate_authority.cert_pem.tempfile() as path:
        yield path


def send_mail(port, mail=MAIL, **options):
    settings = SmtpSettings(
        smtp_host="127.0.0.1", smtp_port=port, smtp_sender="Floorspot <app@example.com>", **options
    )
    asyncio.run(SmtpMailer(settings).send(mail))


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_delivered_encrypted(tls_context, ca_file, security):
    with start_smtp_server(**{SERVER_OPTION_BY_SECURITY[security]: tls_context}) as mailbox:
        send_mail(mailbox.port, smtp_security=security, smtp_ca_file=ca_file)

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == (MAIL.to, MAIL.subject)
    assert message.get_content().strip() == MAIL.text.strip()


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(tls_context, security):
    with (
        start_smtp_server(**{SERVER_OPTION_BY_SECURITY[security]: tls_context}) as mailbox,
        pytest.raises(MailUnavailableError),
    ):
        send_mail(mailbox.port, smtp_security=security)


def test_server_without_starttls_is_refused_by_default():
    with start_smtp_server() as mailbox, pytest.raises(MailUnavailableError):
        send_mail(mailbox.port)


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_credentials_are_sent(tls_context, ca_file):
    logins = []

    def authenticate(server, session, envelope, mechanism, credentials):
        logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    with start_smtp_server(tls_context=tls_context, authenticator=authenticate) as mailbox:
        send_mail(mailbox.port, smtp_ca_file=ca_file, smtp_username="app", smtp_password="secret")

    assert logins == [(b"app", b"secret")]


def test_line_break_in_subject_adds_no_header():
    mail = Mail(to=MAIL.to, subject="Northwind\r\nBcc: bob@example.com", text="")

    with start_smtp_server() as mailbox:
        send_mail(mailbox.port, mail, smtp_security="none")

    assert mailbox.messages[0]["Subject"] == "Northwind Bcc: bob@example.com"


def test_international_domain_needs_no_smtputf8():
    mail = Mail(to="ann@müller.example", subject="", text="")

    with start_smtp_server(enable_SMTPUTF8=False) as mailbox:
        send_mail(mailbox.port, mail, smtp_security="none")

    assert mailbox.recipients == ["ann@xn--mller-kva.example"]


def test_international_local_part_is_delivered_with_smtputf8():
    mail = Mail(to="jörg@example.com", subject="", text="")

    with start_smtp_server(enable_SMTPUTF8=True) as mailbox:
        send_mail(mailbox.port, mail, smtp_security="none")

    assert mailbox.recipients == ["jörg@example.com"]


def test_international_local_part_is_refused_without_smtputf8():
    mail = Mail(to="jörg@example.com", subject="", text="")

    with start_smtp_server(enable_SMTPUTF8=False) as mailbox, pytest.raises(RecipientRefusedError):
        send_mail(mailbox.port, mail, smtp_security="none")


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 5.1.1 User unknown", RecipientRefusedError),
        ("550 No such user", RecipientRefusedError),
        ("450 4.2.0 Greylisted", MailUnavailableError),
        ("554 5.7.1 Relay access denied", MailUnavailableError),
    ],
)
def test_recipient_reply_decides_the_error(reply, expected_error):
    with start_smtp_server() as mailbox:
        mailbox.recipient_reply = reply
        with pytest.raises(expected_error):
            send_mail(mailbox.port, smtp_security="none")


def test_stopped_server_gives_mail_unavailable():
    with pytest.raises(MailUnavailableError):
        send_mail(find_free_port())


def test_stalled_server_times_out():
    with start_smtp_server() as mailbox:
        mailbox.is_stalled = True
        with pytest.raises(MailUnavailableError):
            send_mail(mailbox.port, smtp_security="none", smtp_timeout_seconds=0.2)
