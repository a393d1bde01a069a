"""Reverses the substitutions that word processors and phone keyboards make in typed text."""

import re
import unicodedata

_APOSTROPHES = re.compile("[‘’ʼ´′]")
_DASHES = re.compile("[\u2010-\u2015\u2212]")


def normalize_typography(text: str) -> str:
    """Return `text` in NFKC, with ASCII apostrophes and hyphens."""
    # Apostrophes come first, because NFKC turns the acute accent into a space and a mark.
    text = unicodedata.normalize("NFKC", _APOSTROPHES.sub("'", text))
    return _DASHES.sub("-", text)
