"""A DoQ front for a TCP resolver, on aioquic. Arguments: PORT UPSTREAM_PORT CERT KEY."""
import asyncio
import sys

from aioquic.asyncio import serve
from aioquic.quic.configuration import QuicConfiguration

port, upstream, cert, key = sys.argv[1:]
tasks = set()


async def relay(reader, writer):
    up_reader, up_writer = await asyncio.open_connection("127.0.0.1", int(upstream))
    up_writer.write(await reader.read())
    prefix = await up_reader.readexactly(2)
    writer.write(prefix + await up_reader.readexactly(int.from_bytes(prefix, "big")))
    writer.write_eof()
    up_writer.close()


async def main():
    config = QuicConfiguration(is_client=False, alpn_protocols=["doq"])
    config.load_cert_chain(cert, key)
    handle = lambda reader, writer: tasks.add(asyncio.create_task(relay(reader, writer)))
    await serve("127.0.0.1", int(port), configuration=config, stream_handler=handle)
    print("ready", flush=True)
    await asyncio.Future()


asyncio.run(main())
