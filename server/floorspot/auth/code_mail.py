from datetime import timedelta

from floorspot.auth.codes import CODE_LIFETIME
from floorspot.auth.schemas import Language
from floorspot.mail import Mail

SUBJECTS = {
    "en": "{code} is your Floorspot code",
    "de": "{code} ist dein Floorspot-Code",
}
TEXTS = {
    "en": (
        "Your Floorspot sign-in code is {code}\n\n"
        "It works once, within {minutes} minutes.\n"
        "If you did not ask for it, you can ignore this e-mail.\n"
    ),
    "de": (
        "Dein Anmeldecode für Floorspot lautet {code}\n\n"
        "Er gilt einmal und läuft nach {minutes} Minuten ab.\n"
        "Falls du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n"
    ),
}


def build_code_mail(email: str, code: str, language: Language) -> Mail:
    minutes = CODE_LIFETIME // timedelta(minutes=1)
    return Mail(
        to=email,
        subject=SUBJECTS[language].format(code=code),
        text=TEXTS[language].format(code=code, minutes=minutes),
    )
