import net from 'react-native-tcp-socket';
import { openTcp } from '../../common/transport/stream.js';
import { openUdp } from '../../common/transport/udp.js';
import { openFetchDoh } from './fetchDoh.js';
import { phoneDgram } from './phoneDgram.js';

// DoT and DoQ need native code: react-native-tcp-socket can neither send nor check a TLS name.
const OPENERS = {
  udp: (endpoint) => openUdp(phoneDgram, endpoint),
  tcp: (endpoint) => openTcp(net, endpoint),
  doh: openFetchDoh,
};

export const createPhoneNetwork = () => ({
  transports: Object.keys(OPENERS),
  dialsDohByAddress: false,
  resolveHost: () => Promise.reject(new Error('on a phone, give the resolver an IP address')),
  open: (endpoint) => OPENERS[endpoint.transport](endpoint),
});
