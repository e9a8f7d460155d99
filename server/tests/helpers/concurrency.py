from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from zammour.core.database import db


def run_concurrently(functions):
    """Start `functions` at the same moment, one thread each, and return their results in order.

    The functions make requests with `create_client` clients. They must not read ORM attributes,
    because the test's session belongs to the test's thread.
    """
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    db.session.commit()
    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(call_after_barrier, functions))
    db.session.expire_all()
    return results
