import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

# Letters that Unicode does not decompose into a base letter and a mark, and typographic quotes.
_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th", "’": "'"}
)
_WORD_SEPARATORS = re.compile(r"[\s,;·-]+")


def fold_text(text: str) -> str:
    """Return `text` without case and accents. Apply it to stored text and to queries alike."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unmarked = "".join(char for char in decomposed if not unicodedata.combining(char))
    return unmarked.translate(_REPLACEMENTS)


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
