from floorspot.mail import RecipientRefusedError


async def refuse_recipient(_mail):
    """Replaces `mailer.send`."""
    raise RecipientRefusedError
