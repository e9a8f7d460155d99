from collections.abc import Hashable
from threading import Semaphore
from weakref import WeakValueDictionary

_locks: WeakValueDictionary[Hashable, Semaphore] = WeakValueDictionary()


def get_process_lock(*key: Hashable) -> Semaphore:
    """Return this process's lock for `key`. It is freed when nobody holds or waits for it."""
    return _locks.setdefault(key, Semaphore())
