from datetime import UTC, datetime

import pytest
from pydantic import TypeAdapter, ValidationError

from floorspot.schemas import Description, EmailAddress, Instant, Name, Timezone


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        (Name, "  Desk\u00a0\t4.12\n", "Desk 4.12"),
        (Name, "Di\u0301az", "Díaz"),
        (Description, " first\nsecond ", "first\nsecond"),
        (Description, "😀" * 500, "😀" * 500),
        (Timezone, " europe/berlin ", "Europe/Berlin"),
        (Instant, "2027-01-11T09:00+01:00", datetime(2027, 1, 11, 8, tzinfo=UTC)),
    ],
    ids=["white space", "decomposed accent", "lines", "500 code points", "timezone", "offset"],
)
def test_input_is_normalised(field_type, value, expected):
    assert TypeAdapter(field_type).validate_python(value) == expected


@pytest.mark.parametrize("field_type", [EmailAddress, Name])
@pytest.mark.parametrize("template", ["\u200b{}", "\u202a{}\u202c", "\u2068 {} \u2069"])
def test_invisible_marks_of_pasted_text_are_removed(field_type, template):
    text = "ann@example.com"

    assert TypeAdapter(field_type).validate_python(template.format(text)) == text


@pytest.mark.parametrize(
    ("pasted", "expected"),
    [
        ("o’brien@example.com", "o'brien@example.com"),
        ("o´brien@example.com", "o'brien@example.com"),
        ("anne\u2011marie@example.com", "anne-marie@example.com"),
        ("jean–luc@north–wind.example.com", "jean-luc@north-wind.example.com"),
        ("ｑｕ＠example.com", "qu@example.com"),
        ("ann@Müller.example", "ann@müller.example"),
        ("Jörg@example.com", "jörg@example.com"),
        ("ann@xn--mller-kva.example", "ann@müller.example"),
    ],
)
def test_pasted_address_equals_the_typed_one(pasted, expected):
    assert TypeAdapter(EmailAddress).validate_python(pasted) == expected


@pytest.mark.parametrize(
    ("field_type", "value"),
    [
        pytest.param(EmailAddress, "•ann@example.com", id="bullet before address"),
        pytest.param(EmailAddress, "‚pia@example.com", id="quotation mark before address"),
        pytest.param(Name, " \u00a0", id="blank name"),
        pytest.param(Name, "\u200b", id="invisible name"),
        pytest.param(Name, "a" * 101, id="long name"),
        pytest.param(Name, "a\x00", id="NUL in name"),
        pytest.param(Description, "a" * 501, id="long description"),
        pytest.param(Description, "a\x00", id="NUL in description"),
        pytest.param(Timezone, "localtime", id="host zone file"),
        pytest.param(Instant, "2027-01-11T09:00", id="no offset"),
        pytest.param(Instant, "0001-01-01T00:00+14:00", id="year out of range"),
    ],
)
def test_invalid_input_is_refused(field_type, value):
    with pytest.raises(ValidationError):
        TypeAdapter(field_type).validate_python(value)
