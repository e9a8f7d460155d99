"""Drawn application photos, each marked SPECIMEN."""

from datetime import date
from functools import cache

from PIL import Image
from PIL.ImageDraw import Draw, ImageDraw

from dev.factories.photos import encode_image
from dev.portraits import draw_portrait
from zammour.applications.models import PhotoKind

IMAGE_SIZE = (800, 600)
TEXT_COLOUR = "#1F2937"


@cache
def draw_specimen_photo(
    kind: PhotoKind,
    *,
    full_name: str,
    date_of_birth: date,
    town: str,
    licence_number: str,
    plate: str,
    vehicle_colour: str,
) -> bytes:
    image = Image.new("RGB", IMAGE_SIZE, "#DCEAF5")
    draw = Draw(image)
    match kind:
        case PhotoKind.ID_FRONT:
            _draw_card(draw, "IDENTITY CARD", {"Name": full_name, "Born": str(date_of_birth)})
        case PhotoKind.ID_BACK:
            _draw_card(draw, "IDENTITY CARD, BACK", {"Town": town, "Register": "000"})
        case PhotoKind.LICENCE:
            _draw_card(draw, "DRIVING LICENCE", {"Name": full_name, "Number": licence_number})
        case PhotoKind.VEHICLE:
            _draw_vehicle(draw, plate, vehicle_colour)
        case PhotoKind.SELFIE:
            image.paste(draw_portrait(full_name, 800), (0, -60))
    if kind in (PhotoKind.ID_FRONT, PhotoKind.ID_BACK, PhotoKind.LICENCE):
        image.paste(draw_portrait(full_name, 200), (85, 220))
    draw.rectangle((0, 545, *IMAGE_SIZE), fill="#B91C1C")
    draw.text((400, 572), "SPECIMEN", fill="white", anchor="mm", font_size=34)
    return encode_image(image, quality=90)


def _draw_card(draw: ImageDraw, title: str, values_by_label: dict[str, str]) -> None:
    draw.rounded_rectangle((50, 60, 750, 490), 28, fill="#FFFDF7")
    draw.rounded_rectangle((50, 60, 750, 150), 28, "#35605A", corners=(True, True, False, False))
    draw.text((85, 105), title, fill="white", anchor="lm", font_size=36)
    for index, (label, value) in enumerate(values_by_label.items()):
        top = 220 + index * 110
        draw.text((320, top), label, fill="#5B6472", font_size=24)
        draw.text((320, top + 32), value, fill=TEXT_COLOUR, font_size=38)


def _draw_vehicle(draw: ImageDraw, plate: str, colour: str) -> None:
    """Draw a tuk-tuk from the front."""
    draw.rectangle((0, 450, *IMAGE_SIZE), fill="#B8C2CC")
    for left, bottom in ((225, 485), (525, 485), (372, 525)):
        draw.rounded_rectangle((left, 380, left + 52, bottom), 20, fill=TEXT_COLOUR)
    draw.rounded_rectangle((245, 50, 555, 300), 60, fill=TEXT_COLOUR)
    draw.rounded_rectangle((275, 100, 525, 230), 24, fill="#A6CBE3")
    draw.rounded_rectangle((230, 245, 570, 435), 40, fill=colour)
    for centre_x in (290, 510):
        draw.circle((centre_x, 298), 25, fill="#FFF7D6", outline=TEXT_COLOUR, width=5)
    draw.rounded_rectangle((305, 350, 495, 408), 8, fill="white", outline=TEXT_COLOUR, width=3)
    draw.text((400, 379), plate, fill=TEXT_COLOUR, anchor="mm", font_size=34)
