import numpy as np


def expand_ranges(starts: np.ndarray, stops: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """Return the values of each range(start, stop), concatenated, and each value's range index.

    The starts [3, 8] and the stops [5, 9] give the values [3, 4, 8] and the indices [0, 0, 1].
    """
    lengths = stops - starts
    range_indices = np.arange(len(lengths)).repeat(lengths)
    # Within one range, each value exceeds its position in the output by the same amount.
    shifts = stops - lengths.cumsum()
    return np.arange(len(range_indices)) + shifts[range_indices], range_indices
