from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.pofile import read_po

from zammour.app import PACKAGE_DIRECTORY

EXTRACTION_METHODS = [("**.py", "python"), ("**.html", "jinja2.ext:babel_extract")]
KEYWORDS = {**DEFAULT_KEYWORDS, "lazy_gettext": None}


def get_singular(message_id):
    return message_id if isinstance(message_id, str) else message_id[0]


def read_arabic_messages():
    for path in PACKAGE_DIRECTORY.rglob("ar/LC_MESSAGES/messages.po"):
        with path.open("rb") as catalog_file:
            yield from (message for message in read_po(catalog_file) if message.id)


def test_source_strings_equal_arabic_catalog_strings():
    extracted = extract_from_dir(PACKAGE_DIRECTORY, EXTRACTION_METHODS, keywords=KEYWORDS)
    source_ids = {get_singular(message_id) for _, _, message_id, _, _ in extracted}

    translated_ids = {
        get_singular(message.id) for message in read_arabic_messages() if message.string
    }

    assert source_ids == translated_ids


def test_arabic_plurals_have_six_forms():
    incomplete_ids = [
        message.id
        for message in read_arabic_messages()
        if message.pluralizable and len(list(filter(None, message.string))) != 6
    ]

    assert incomplete_ids == []
