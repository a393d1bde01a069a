from uuid import UUID

FILE_URL_PREFIX = "/files/"
FILE_URL_PATTERN = rf"^{FILE_URL_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}$"


def format_file_url(file_id: UUID) -> str:
    return f"{FILE_URL_PREFIX}{file_id}"


def parse_file_url(url: str) -> UUID:
    """`url` must match FILE_URL_PATTERN."""
    return UUID(url.removeprefix(FILE_URL_PREFIX))
