import { readUint16 } from '../wire/bytes.js';
import { encodeQuery } from '../wire/encode.js';
import { FLAG } from '../wire/header.js';
import { candidateAddresses, firstToAnswer } from './addresses.js';
import { TransportError, cancelled, timedOut } from './errors.js';

const RESEND_AT = [0.12, 0.4]; // shares of the timeout
const HANDOVER_MS = 100;

const isTruncated = (reply) => Boolean(readUint16(reply, 2) & FLAG.tc);

/**
 * One query and its walk: the same address, transport and connection, with timeouts, resends and
 * the TCP retry. `route` is `{ transport, hosts, port, tcpPort, tlsName?, url? }`.
 */
export class Session {
  channels = new Map();
  usedIds = new Set();
  running = new Set();
  /** The address that answered, or until then the last one tried. */
  address = undefined;
  hasAnswered = false;
  isClosed = false;

  constructor({ network, random, route, timeoutSec }) {
    Object.assign(this, { network, random, route, timeoutSec });
  }

  encode(question) {
    if (this.route.transport === 'doq') return encodeQuery({ ...question, id: 0 }); // RFC 9250 §4.2.1
    let id;
    do [id] = this.random.getRandomValues(new Uint16Array(1));
    while (this.usedIds.has(id));
    this.usedIds.add(id);
    return encodeQuery({ ...question, id });
  }

  /** Resolves to `{ queryBytes, responseBytes, durationMs, retriedOverTcp }`. */
  async send(queryBytes, { isSubQuery = false, tcpFallback = true } = {}) {
    const startedAt = Date.now();
    const timers = [];
    const job = {
      queryBytes,
      isSubQuery,
      tcpFallback,
      retriedOverTcp: false,
      timeoutMs: this.timeoutSec * 1000,
    };
    job.schedule = (action, delayMs) => timers.push(setTimeout(action, delayMs));
    try {
      const responseBytes = await new Promise((resolve, reject) => {
        job.cancel = () => reject(cancelled());
        this.running.add(job);
        job.schedule(() => this.expire(job), job.timeoutMs);
        this.run(job).then(resolve, reject);
      });
      return {
        queryBytes,
        responseBytes,
        durationMs: Date.now() - startedAt,
        retriedOverTcp: job.retriedOverTcp,
      };
    } catch (error) {
      throw this.explain(job, error);
    } finally {
      timers.forEach(clearTimeout);
      this.running.delete(job);
    }
  }

  expire(job) {
    job.hasExpired = true;
    if (job.isSubQuery) return job.cancel();
    // Closing makes a channel hand over what it has of the reply.
    this.closeChannels();
    return job.schedule(job.cancel, HANDOVER_MS);
  }

  explain({ hasExpired, retriedOverTcp, truncated }, cause) {
    const error = hasExpired ? timedOut(this.timeoutSec, cause.bytes) : cause;
    if (!retriedOverTcp || error.kind === 'cancelled') return error;
    const message = `The UDP response was truncated, and the retry over TCP failed. ${error.message}`;
    return Object.assign(new TransportError(error.kind, message, error.bytes ?? truncated), {
      retriedOverTcp,
    });
  }

  async run(job) {
    const addresses = this.hasAnswered ? [this.address] : await candidateAddresses(this.network, this.route);
    [this.address] = addresses;
    const attempt = async (address) => ({ address, reply: await this.exchange(job, address) });
    const { address, reply } = await firstToAnswer(addresses, attempt, job);
    this.address = address;
    this.hasAnswered = true;
    if (this.route.transport !== 'udp' || !job.tcpFallback || !isTruncated(reply)) return reply;
    Object.assign(job, { retriedOverTcp: true, truncated: reply });
    return this.channel('tcp', address).exchange(job.queryBytes);
  }

  exchange(job, address) {
    const channel = this.channel(this.route.transport, address);
    return new Promise((resolve, reject) => {
      const sendCopy = () => job.retriedOverTcp || channel.exchange(job.queryBytes).then(resolve, reject);
      sendCopy();
      if (job.isSubQuery && this.route.transport === 'udp')
        RESEND_AT.forEach((share) => job.schedule(sendCopy, share * job.timeoutMs));
    });
  }

  channel(transport, address) {
    if (this.isClosed) throw cancelled();
    const key = `${transport} ${address}`;
    if (!this.channels.has(key)) {
      const { port, tcpPort, tlsName, url } = this.route;
      this.channels.set(
        key,
        this.network.open({ transport, address, port: transport === 'tcp' ? tcpPort : port, tlsName, url }),
      );
    }
    return this.channels.get(key);
  }

  closeChannels() {
    this.isClosed = true;
    this.channels.forEach((channel) => channel.close());
    this.channels.clear();
  }

  close() {
    this.running.forEach((job) => job.cancel());
    this.closeChannels();
  }
}
