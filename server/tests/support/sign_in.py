import re


def extract_code(text):
    return re.search(r"\b\d{6}\b", text).group()


def extract_token(headers):
    return headers["Authorization"].removeprefix("Bearer ")
