"""Parsing of address lists as people paste them from a mail program or a spreadsheet.

`email.utils.getaddresses` accepts RFC 5322 headers only: it returns nothing for a list with
semicolons, tabs or one malformed entry.
"""

import re
from dataclasses import dataclass
from itertools import takewhile

from floorspot.schemas import remove_invisible_characters

LINE_PREFIX = re.compile(r"^\s*(?:(?:to|cc|bcc|from|an|von):|[-–—*•·]|\d+[.)]\s)", re.IGNORECASE)
MAILTO_SCHEME = re.compile("^mailto:", re.IGNORECASE)
QUOTES = "\"'“”„‘’‚«»"

# Outlook's ways to write <address>. Group 1 is the address.
OUTLOOK_FORMS = (
    r"\[mailto:([^\[\]]*)\]",  # [mailto:address]
    r"<([^<>]*)<mailto:\1>>",  # <address<mailto:address>>
    r"\(([^\s()@]+@[^\s()]+)\)\s*<\1>",  # (address) <address>
    r"\(([^\s()@]+@[^\s()]+)\)(?!\s*<)",  # (address)
)
ADDRESS_WITHOUT_AT_SIGN = r"[^\s,;<>]+\.[A-Za-z]{2,}"
NAME_WITH_COMMA = rf"(?!{ADDRESS_WITHOUT_AT_SIGN}\s?,)[^\s,;<>@][^,;<>@]*,[^,;<>@]+"

# Text up to a separator. A comma inside a name ("Berg, Nora" <…>, also unquoted) separates nothing.
ENTRY = re.compile(
    rf"""
      \s? (?P<name> "[^"<>]*" | {NAME_WITH_COMMA} | [^,;<>]* ) \s? < (?P<address>[^<>]*) >
    | (?P<plain> [^,;]+ )
    """,
    re.VERBOSE,
)
ADDRESS_WITH_COMMENT = re.compile(r"(?P<address>[^\s()]+)\s*\((?P<name>[^()]*)\)")


@dataclass(frozen=True)
class AddressEntry:
    """One entry of the list. `address` is not validated, and is empty for an unclear row."""

    text: str
    address: str = ""
    name: str = ""


def parse_address_list(text: str) -> list[AddressEntry]:
    """Split `text` into entries, in order. Malformed entries are kept, to be reported."""
    text = remove_invisible_characters(text)
    for pattern in OUTLOOK_FORMS:
        text = re.sub(pattern, r"<\1>", text, flags=re.IGNORECASE)
    lines = (LINE_PREFIX.sub("", line).strip() for line in text.splitlines())
    return [entry for line in lines for entry in _parse_line(line)]


def _parse_line(line: str) -> list[AddressEntry]:
    """A line with a text cell is a spreadsheet row, which describes one person."""
    cells = _split_cells(line)
    entries = [entry for cell in cells for entry in _parse_cell(cell) if entry.text.strip(QUOTES)]
    if len(cells) == 1 or not any(map(_is_text, cells)):
        return entries
    address_entries = [entry for entry in entries if "@" in entry.text]
    if len(address_entries) != 1:
        return [AddressEntry(line)]
    leading_cells = list(takewhile(lambda cell: "@" not in cell, cells))
    if not leading_cells:
        # The text could be a name, a team or another person, so it is reported.
        return entries
    [entry] = address_entries
    name = entry.name or _read_name(leading_cells)
    return [AddressEntry(line, entry.address, name) if name else AddressEntry(line)]


def _split_cells(line: str) -> list[str]:
    """A line with <address> and no tab is from a mail program, and stays one cell."""
    if "\t" in line:
        cells = line.split("\t")
    elif "<" in line:
        cells = [line]
    else:
        separator = ";" if ";" in line else ","
        cells = re.findall(rf'(?:^|{separator})((?:\s*"[^"@]*")?[^{separator}]*)', line)
    return [cell.strip().strip('"') for cell in cells]


def _is_text(cell: str) -> bool:
    is_address = "@" in cell or re.fullmatch(ADDRESS_WITHOUT_AT_SIGN, cell)
    return not is_address and any(map(str.isalnum, cell))


def _read_name(cells: list[str]) -> str:
    """Return the name in one cell or in two cells of one word each, or else an empty string."""
    name = " ".join(cells)
    # Lower case suggests a login, or a comma typed for the dot in "ann.lee@example.com".
    if not all(map(_is_text, cells)) or not name[0].isalpha() or name.islower():
        return ""
    return name if len(cells) == 1 or len(name.split()) == 2 else ""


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
    if (match := ADDRESS_WITH_COMMENT.fullmatch(text)) and "@" in match["address"]:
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
