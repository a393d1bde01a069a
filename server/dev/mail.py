from floorspot.mail import Mail, MailUnavailableError


class MemoryMailer:
    """Keeps mail in `outbox`, oldest first, and fails while `is_available` is false."""

    def __init__(self) -> None:
        self.outbox: list[Mail] = []
        self.is_available = True

    async def send(self, mail: Mail) -> None:
        if not self.is_available:
            raise MailUnavailableError
        self.outbox.append(mail)


class ConsoleMailer(MemoryMailer):
    """Also prints each subject, which for a sign-in holds the code."""

    async def send(self, mail: Mail) -> None:
        await super().send(mail)
        print(f"Mail to {mail.to}: {mail.subject}", flush=True)
