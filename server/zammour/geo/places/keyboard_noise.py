"""Recognises words typed by holding one key or by sliding along a keyboard row."""

import re

KEYBOARD_ROWS = "qwertyuiop asdfghjkl zxcvbnm azertyuiop qsdfghjklm wxcvbn ضصثقفغعهخحجد شسيبلاتنمكط"
MIN_KEY_RUN_LENGTH = 4
TRIPLE_LETTER = re.compile(r"(.)\1\1")


def is_keyboard_noise(word: str) -> bool:
    is_key_run = word in KEYBOARD_ROWS or word[::-1] in KEYBOARD_ROWS
    return (is_key_run and len(word) >= MIN_KEY_RUN_LENGTH) or bool(TRIPLE_LETTER.search(word))
