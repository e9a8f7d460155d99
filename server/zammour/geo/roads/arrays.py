"""Storage and indexing helpers for dataclasses whose fields are NumPy arrays."""

from dataclasses import fields
from pathlib import Path
from typing import Any, TypeVar

import numpy as np

ArraysT = TypeVar("ArraysT")


def save_arrays(arrays: Any, directory: Path) -> None:
    directory.mkdir(parents=True)
    for field in fields(arrays):
        np.save(directory / f"{field.name}.npy", getattr(arrays, field.name))


def load_arrays(array_class: type[ArraysT], directory: Path) -> ArraysT:
    """Memory-map the files copy-on-write: loading is instant, and processes share the pages."""
    arrays = {path.stem: np.asarray(np.load(path, "c")) for path in directory.glob("*.npy")}
    return array_class(**arrays)


def expand_ranges(starts: np.ndarray, stops: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """Return the values of each range(start, stop), concatenated, and each value's range index."""
    lengths = stops - starts
    range_indices = np.arange(len(lengths)).repeat(lengths)
    values = np.arange(len(range_indices)) + (stops - lengths.cumsum())[range_indices]
    return values, range_indices
