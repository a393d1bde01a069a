import unicodedata

# Letters that Unicode does not decompose into a base letter and a mark, and typographic quotes.
_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th", "’": "'"}
)


def fold_text(text: str) -> str:
    """Return `text` without case and accents. Apply it to stored text and to queries alike."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unmarked = "".join(char for char in decomposed if not unicodedata.combining(char))
    return unmarked.translate(_REPLACEMENTS)
