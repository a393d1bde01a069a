"""The base class of API schemas and the field types that they share."""

import re
import unicodedata
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from floorspot.typography import normalize_typography

MAX_NAME_LENGTH = 100
MAX_DESCRIPTION_LENGTH = 500
MIN_YEAR = 2000
MAX_YEAR = 2200

# The joiners U+200C and U+200D are absent, because they change how Persian and emoji are written.
_INVISIBLE_CHARACTERS = re.compile(
    "[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]"
)
_PHONE_PATTERN = re.compile(r"\(?\+?(?:[ ()./-]*[0-9]){2,20}\)?")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def create_field_error(field_code: str, message: str) -> PydanticCustomError:
    """Return the error that a validator raises to report `field_code` in a 422's `fields`."""
    return PydanticCustomError(
        "field_error", "{detail}", {"field_code": field_code, "detail": message}
    )


def remove_invisible_characters(text: str) -> str:
    """Drop the direction marks, soft hyphens and zero-width spaces that pasted text carries."""
    return _INVISIBLE_CHARACTERS.sub("", text)


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise create_field_error("invalid", "Text must not contain the NUL character.")
    return text


def _normalize_line(text: str) -> str:
    words = remove_invisible_characters(_reject_nul(text)).split()
    return unicodedata.normalize("NFC", " ".join(words))


def _require_text(text: str) -> str:
    if not text:
        raise create_field_error("required", "Text must not be blank.")
    return text


def normalize_email(address: str) -> str:
    """Return `address` trimmed and in lower case. Raises `ValueError` if it is malformed."""
    address = normalize_typography(remove_invisible_characters(address)).strip()
    try:
        # test_environment turns DNS look-ups off and admits the reserved top-level domain.
        validated = validate_email(address, test_environment=True)
    except EmailNotValidError as error:
        raise create_field_error("invalid_email", str(error)) from error
    if any(map(_is_typographic_symbol, validated.local_part)):
        raise create_field_error("invalid_email", "The part before the @ has a non-ASCII symbol.")
    return validated.normalized.lower()


def _is_typographic_symbol(char: str) -> bool:
    """True for a bullet, a quotation mark and the like, which RFC 6531 admits in an address."""
    return not char.isascii() and unicodedata.category(char).startswith(("P", "S"))


def _normalize_phone(text: str) -> str | None:
    # Contacts apps wrap copied numbers in direction marks (Cf) and use typographic dashes (Pd).
    phone = "".join(
        "-" if unicodedata.category(char) == "Pd" else str(unicodedata.decimal(char, char))
        for char in unicodedata.normalize("NFKC", text)
        if unicodedata.category(char) != "Cf"
    ).strip()
    if phone and not _PHONE_PATTERN.fullmatch(phone):
        raise create_field_error(
            "invalid_phone", "Expected 2 to 20 digits, with an optional + and the separators ()./-"
        )
    return phone or None


@cache
def _get_timezones_by_lower_name() -> dict[str, str]:
    # "Factory" is a placeholder in the timezone database, which no phone knows.
    return {name.lower(): name for name in available_timezones() - {"Factory"}}


def _normalize_timezone(name: str) -> str:
    timezone = _get_timezones_by_lower_name().get(name.lower().replace(" ", "_"))
    if timezone is None:
        raise create_field_error("invalid_timezone", "Expected an IANA name such as Europe/Berlin.")
    return timezone


def _check_year(day: date) -> date:
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        raise create_field_error("invalid", f"The year must be from {MIN_YEAR} to {MAX_YEAR}.")
    return day


def _convert_to_utc(instant: datetime) -> datetime:
    _check_year(instant)
    return instant.astimezone(UTC)


Line = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    AfterValidator(_normalize_line),
]
"""One line, possibly empty, with runs of white space collapsed."""

Name = Annotated[Line, AfterValidator(_require_text)]

Description = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_DESCRIPTION_LENGTH),
    AfterValidator(_reject_nul),
]
"""Several lines, possibly empty. The length counts Unicode code points."""

PhoneNumber = Annotated[Line, AfterValidator(_normalize_phone)]
"""Keeps the member's grouping of digits. A blank value becomes None."""

EmailAddress = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
Timezone = Annotated[Name, AfterValidator(_normalize_timezone)]
Instant = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
LocalDate = Annotated[date, AfterValidator(_check_year)]
