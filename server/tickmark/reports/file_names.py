"""File names that are valid on Windows, macOS and Linux, made from users' text."""

import re
import unicodedata
from collections import Counter
from datetime import date

import filetype

MAX_SUBJECT_LENGTH = 40
UNNAMED = "Untitled"

# Also the bidirectional controls, which can disguise an extension.
FORBIDDEN_PATTERN = re.compile(r'[<>:"/\\|?*\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]')
DEVICE_NAME_PATTERN = re.compile(r"(?i)(CON|PRN|AUX|NUL|CONIN\$|CONOUT\$|(COM|LPT)[\d¹²³]) *(\.|$)")
DOCUMENT_NAME_PATTERN = re.compile(
    r"(?is)(.*)(\.(?:bmp|gif|hei[cf]|jfif|jpe?g|png|tiff?|webp|pdf|(?:do[ct]|xl[st]|pp[st])[bmx]?))"
)


def truncate_text(text: str, max_length: int) -> str:
    """Count in UTF-16 code units, as Windows and Excel do."""
    return text.encode("utf-16-le")[: max_length * 2].decode("utf-16-le", errors="ignore")


def sanitise_name(text: str, max_length: int) -> str:
    name = FORBIDDEN_PATTERN.sub("_", " ".join(unicodedata.normalize("NFC", text).split()))
    # One code unit is reserved for the prefix of a device name.
    name = truncate_text(name.lstrip(". "), max_length - 1).rstrip(". ") or UNNAMED
    return f"_{name}" if DEVICE_NAME_PATTERN.match(name) else name


def split_extension(file_name: str, mime_type: str) -> tuple[str, str]:
    """A name without a document's extension gets that of `mime_type`, so that it opens as one."""
    if match := DOCUMENT_NAME_PATTERN.fullmatch(file_name):
        return match[1], match[2]
    return file_name, f".{filetype.get_type(mime=mime_type).extension}"


def _fold_case(name: str) -> str:
    # Windows compares names in upper case, and macOS after case folding.
    return name.upper().casefold()


class NameAllocator:
    """Allocates the names of one directory. No two are equal on a case-insensitive file system."""

    def __init__(self) -> None:
        self._used_keys: set[str] = set()
        self._last_numbers: Counter[str] = Counter()

    def allocate_name(self, text: str, max_length: int, extension: str = "") -> str:
        name = sanitise_name(text, max_length - len(extension)) + extension
        preferred_key = _fold_case(name)
        while _fold_case(name) in self._used_keys:
            self._last_numbers[preferred_key] += 1
            suffix = f" ({self._last_numbers[preferred_key] + 1}){extension}"
            name = sanitise_name(text, max_length - len(suffix)) + suffix
        self._used_keys.add(_fold_case(name))
        return name


def build_download_name(title: str, subject: str, today: date, extension: str) -> str:
    """The app stores the file under this name, and Android refuses most punctuation in a URI."""
    characters = (
        character if character in ".-()" or unicodedata.category(character)[0] in "LMN" else " "
        for character in subject
    )
    return (
        f"{title} - {sanitise_name(''.join(characters), MAX_SUBJECT_LENGTH)} - {today}{extension}"
    )
