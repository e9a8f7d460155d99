import os
import socket
from unittest.mock import Mock, patch

from gevent.server import StreamServer
from gunicorn.config import Config
from gunicorn.workers.ggevent import GeventWorker

from zammour.gunicorn_config import enable_batched_accepts


def test_one_of_two_workers_accepts_several_connections_per_loop_iteration():
    config = Config()
    config.set("workers", 2)
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        patch.object(StreamServer, "start", autospec=True) as start_server,
    ):
        worker = GeventWorker(0, os.getppid(), [listener], None, 30, config, Mock())
        worker.alive = False

        enable_batched_accepts(worker)
        worker.run()
        worker.tmp.close()

    [server] = start_server.call_args.args
    assert server.max_accept == 100
