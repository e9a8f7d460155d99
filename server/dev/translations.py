"""Compiles each feature's message catalogue: `python -m dev.translations`."""

from babel.messages.frontend import CommandLineInterface

from dev.processes import SERVER_DIRECTORY


def compile_translations() -> None:
    for directory in (SERVER_DIRECTORY / "zammour").rglob("translations"):
        CommandLineInterface().run(["pybabel", "--quiet", "compile", "-d", str(directory)])


if __name__ == "__main__":
    compile_translations()
