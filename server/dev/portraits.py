"""Drawn faces for sample drivers. A name always gets the same one."""

from random import Random

from PIL import Image
from PIL.ImageDraw import Draw

BACKGROUND_COLOURS = ("#CFE0EE", "#F6DFC4", "#E1DAF3", "#D3EBDD")
SHIRT_COLOURS = ("#27507F", "#2F6B4F", "#7A2E4A", "#B45309", "#374151")
SKIN_COLOURS = ("#E8B995", "#D9A47C", "#C98D62")
HAIR_COLOURS = ("#241C19", "#3D2A20", "#57402F")
LONG_HAIRED_NAMES = ("Rana", "Nour")
EDGE_PIXELS = 480


def draw_portrait(name: str, edge_pixels: int) -> Image.Image:
    random = Random(name)
    background, shirt, skin, hair = map(
        random.choice, (BACKGROUND_COLOURS, SHIRT_COLOURS, SKIN_COLOURS, HAIR_COLOURS)
    )
    has_long_hair = name.startswith(LONG_HAIRED_NAMES)
    image = Image.new("RGB", (EDGE_PIXELS, EDGE_PIXELS), background)
    draw = Draw(image)
    draw.rounded_rectangle((128, 62, 352, 400 if has_long_hair else 270), 100, fill=hair)
    draw.ellipse((60, 355, 420, 640), fill=shirt)
    draw.rounded_rectangle((200, 290, 280, 400), 38, fill=skin)
    draw.ellipse((142, 100, 338, 335), fill=skin)
    draw.chord((136, 72, 344, 240), 185, 350, fill=hair)
    if not has_long_hair and random.random() < 0.5:
        draw.chord((142, 150, 338, 342), 5, 175, fill=hair)
    for offset in (-40, 40):
        draw.circle((240 + offset * 2.5, 222), 20, fill=skin)
        draw.circle((240 + offset, 210), 10, fill=HAIR_COLOURS[0])
        draw.line((220 + offset, 183, 260 + offset, 183), fill=hair, width=8)
    draw.chord((208, 256, 272, 298), 0, 180, fill="white")
    return image.resize((edge_pixels, edge_pixels), Image.Resampling.LANCZOS)
