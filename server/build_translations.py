"""Compiles each feature's message catalogue. Poetry runs this script before it builds a wheel."""

from pathlib import Path

from babel.messages.frontend import CommandLineInterface


def compile_translations() -> None:
    for directory in Path(__file__).with_name("zammour").rglob("translations"):
        CommandLineInterface().run(["pybabel", "--quiet", "compile", "-d", str(directory)])


if __name__ == "__main__":
    compile_translations()
