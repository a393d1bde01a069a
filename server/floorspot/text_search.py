import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

from floorspot.typography import normalize_typography

# Letters that Unicode does not decompose into a base letter and a mark, and apostrophes.
_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th", "'": ""}
)
_UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
# A dot between digits belongs to a number such as 4.12.
_WORD_SEPARATORS = re.compile(r"[\s,;·-]|(?<!\d)\.|\.(?!\d)")


def fold_text(text: str) -> str:
    """Return `text` without case, accents and apostrophes, for stored text and queries alike.

    A change to the result needs a migration that rebuilds the stored search columns.
    """
    decomposed = unicodedata.normalize("NFKD", normalize_typography(text)).casefold()
    unmarked = "".join(char for char in decomposed if not unicodedata.combining(char))
    return unmarked.translate(_REPLACEMENTS)


def build_search_text(text: str) -> str:
    """Return the folded words of `text`, with a second spelling for umlauts: muller mueller."""
    spelled_out = normalize_typography(text).lower().translate(_UMLAUT_SPELLINGS)
    words = dict.fromkeys(fold_text(f"{text} {spelled_out}").split())
    # The leading space lets the pattern "% word%" match the first word too.
    return "".join(f" {word}" for word in words)


def split_query(query: str) -> list[str]:
    """Return the folded words of `query`."""
    return [word for word in _WORD_SEPARATORS.split(fold_text(query)) if word]


def escape_like(text: str) -> str:
    """Return the LIKE pattern that matches exactly `text`."""
    return re.sub(r"[\\%_]", r"\\\g<0>", text)


def contains_query(folded_column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Return the condition that `folded_column` contains every word of `query`, in any order."""
    words = split_query(query)
    return and_(true(), *(folded_column.like(f"%{escape_like(word)}%") for word in words))
