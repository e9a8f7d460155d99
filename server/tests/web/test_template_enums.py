import re

from zammour.app import PACKAGE_DIRECTORY

ENUM_MEMBER_PATTERN = re.compile(r"\b([A-Z][a-z]\w+)\.([A-Z_]{2,})\b")


def test_templates_name_only_existing_enum_members(app):
    """Jinja evaluates a comparison with an undefined member to false, without an error."""
    references = {
        reference
        for path in PACKAGE_DIRECTORY.rglob("*.html")
        for reference in ENUM_MEMBER_PATTERN.findall(path.read_text("utf-8"))
    }

    unknown_references = [
        (enum_name, member_name)
        for enum_name, member_name in references
        if not hasattr(app.jinja_env.globals.get(enum_name), member_name)
    ]

    assert references
    assert unknown_references == []
