"""Parsing of address lists as people paste them from a mail program or a spreadsheet.

`email.utils.getaddresses` accepts RFC 5322 headers only: it returns nothing for a list with
semicolons, tabs or one malformed entry.
"""

import re
from dataclasses import dataclass

from floorspot.schemas import remove_invisible_characters

LINE_PREFIX = re.compile(r"^\s*(?:(?:to|cc|bcc|from|an|von):|[-*•]\s|\d+[.)]\s)", re.IGNORECASE)
MAILTO_LINK = re.compile(r"\[mailto:([^\[\]]*)\]", re.IGNORECASE)
MAILTO_SCHEME = re.compile("^mailto:", re.IGNORECASE)
QUOTES = "\"'“”„‘’"

# Text up to a separator. A comma inside a name ("Berg, Nora" <…>, also unquoted) separates nothing.
ENTRY = re.compile(
    r"""
      \s? (?P<name> "[^"<>]*" | [^,;<>@.]+,[^,;<>@]* | [^,;<>]* ) \s? < (?P<address>[^<>]*) >
    | (?P<plain> [^,;]+ )
    """,
    re.VERBOSE,
)
ADDRESS_WITH_COMMENT = re.compile(r"(?P<address>[^\s()]+)\s*\((?P<name>[^()]*)\)")


@dataclass(frozen=True)
class AddressEntry:
    """One entry of the list. `address` is not validated; `text` is the entry as it was pasted."""

    text: str
    address: str
    name: str = ""


def parse_address_list(text: str) -> list[AddressEntry]:
    """Split `text` into entries, in order. Malformed entries are kept, to be reported."""
    text = MAILTO_LINK.sub(r"<\1>", remove_invisible_characters(text))
    return [
        entry
        for line in text.splitlines()
        for cell in _select_address_cells(LINE_PREFIX.sub("", line))
        for entry in _parse_cell(cell)
        if entry.text.strip(QUOTES)
    ]


def _select_address_cells(line: str) -> list[str]:
    """Drop the other columns of a spreadsheet row. A row without an address stays one entry."""
    cells = line.split("\t")
    return [cell for cell in cells if "@" in cell] or [" ".join(cells)]


def _parse_cell(cell: str) -> list[AddressEntry]:
    entries = []
    for match in ENTRY.finditer(" ".join(cell.split())):
        if match["plain"] is not None:
            entries += _parse_plain_entry(match["plain"].strip())
            continue
        entry = _create_entry(match[0], match["address"], match["name"])
        if "@" in entry.name:
            # Not a name: either the address repeated, or other entries without a separator.
            preceding = _parse_plain_entry(entry.name)
            entries += [other for other in preceding if other.address != entry.address]
            entry = _create_entry(match["address"], match["address"])
        entries.append(entry)
    return entries


def _parse_plain_entry(text: str) -> list[AddressEntry]:
    if match := ADDRESS_WITH_COMMENT.fullmatch(text):
        return [_create_entry(text, match["address"], match["name"])]
    words = text.split()
    if all("@" in word for word in words):
        return [_create_entry(word, word) for word in words]
    # "ann smith@example.com" stays whole, so that it is refused rather than read as smith@.
    return [_create_entry(text, text)]


def _create_entry(text: str, address: str, name: str = "") -> AddressEntry:
    return AddressEntry(
        text=text.strip(),
        address=MAILTO_SCHEME.sub("", address.strip().rstrip(".").strip(QUOTES).strip()),
        name=name.strip().strip(QUOTES),
    )
