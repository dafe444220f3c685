"""A loopback TCP proxy that simulates an outage without stopping the shared service."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Literal

from anyio.from_thread import start_blocking_portal
from sqlalchemy import make_url

OutageKind = Literal["disconnected", "unresponsive"]
CHUNK_BYTES = 65536


class TcpProxy:
    """Forward to `host`:`port`, except while `outage` is set."""

    def __init__(self, host: str, port: int) -> None:
        self.port = 0
        self.outage: OutageKind | None = None
        self._upstream_address = (host, port)

    async def handle_connection(
        self, client_reader: asyncio.StreamReader, client_writer: asyncio.StreamWriter
    ) -> None:
        upstream_reader, upstream_writer = await asyncio.open_connection(*self._upstream_address)
        await asyncio.gather(
            self._forward_stream(client_reader, upstream_writer),
            self._forward_stream(upstream_reader, client_writer),
        )

    async def _forward_stream(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        """An outage closes the connection or discards its data, in the middle of an exchange."""
        try:
            with suppress(ConnectionError):
                while (data := await reader.read(CHUNK_BYTES)) and self.outage != "disconnected":
                    if self.outage is None:
                        writer.write(data)
        finally:
            writer.close()


def replace_address(url: str, proxy: TcpProxy) -> str:
    proxy_url = make_url(url).set(host="127.0.0.1", port=proxy.port)
    return proxy_url.render_as_string(hide_password=False)


@contextmanager
def run_tcp_proxy(host: str, port: int) -> Iterator[TcpProxy]:
    proxy = TcpProxy(host, port)
    with start_blocking_portal() as portal:
        server = portal.call(asyncio.start_server, proxy.handle_connection, "127.0.0.1", 0)
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            portal.call(server.close)
