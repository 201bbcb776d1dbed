from pathlib import PureWindowsPath

import pytest
from hypothesis import given, settings, strategies

from tickmark.evidence.file_types import ALLOWED_MIME_TYPES
from tickmark.reports.file_names import NameAllocator, sanitise_name, split_extension

MAX_LENGTH = 20
TEXTS = strategies.text() | strategies.text('aAcConN1 .(2)/\\:"\n😀ß\u0131I', max_size=30)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("../../etc", "_.._etc"),
        ('a<b>:"c"|d?*', "a_b___c__d__"),
        ("Ends with. ", "Ends with"),
        ("..", "Untitled"),
        ("CON.1", "_CON.1"),
        ("lpt9", "_lpt9"),
        ("Control", "Control"),
        ("two\nlines", "two lines"),
        ("cod\u202efdp", "cod_fdp"),
        ("e\u0301", "é"),
    ],
)
def test_a_name_is_made_valid(text, expected):
    assert sanitise_name(text, MAX_LENGTH) == expected


@settings(max_examples=300)
@given(strategies.lists(TEXTS, max_size=8))
def test_allocated_names_are_distinct_bounded_and_valid_on_windows(texts):
    allocator = NameAllocator()
    names = [allocator.allocate_name(text, MAX_LENGTH) for text in texts * 2]
    assert len({name.upper() for name in names}) == len(names)
    for name in names:
        assert 0 < len(name.encode("utf-16-le")) <= 2 * MAX_LENGTH
        assert not set(name) & set('<>:"/\\|?*\n\0')
        assert not name.endswith((".", " "))
        assert not PureWindowsPath(name).is_reserved()


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("Log.PDF", ("Log", ".PDF")),
        ("Budget.xlsm", ("Budget", ".xlsm")),
        ("Policy v1.2", ("Policy v1.2", ".pdf")),
        ("page.html", ("page.html", ".pdf")),
    ],
)
def test_a_file_always_has_the_extension_of_a_document(file_name, expected):
    assert split_extension(file_name, "application/pdf") == expected


@pytest.mark.parametrize("mime_type", sorted(ALLOWED_MIME_TYPES))
def test_the_extension_of_every_evidence_type_is_recognised(mime_type):
    stem, extension = split_extension("Scan", mime_type)
    assert split_extension(stem + extension, mime_type) == ("Scan", extension)
