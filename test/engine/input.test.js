import { parseQueryName } from '../../src/common/input/domainName.js';
import { parseQueryType } from '../../src/common/input/queryType.js';
import { parseDohUrl, parseHost, parsePort, parseTimeout } from '../../src/common/input/server.js';
import { parseTrustAnchors } from '../../src/common/input/trustAnchors.js';

const LONGEST = `${'a'.repeat(63)}.`.repeat(3) + 'a'.repeat(61);

describe('domain names', () => {
  test.each([
    ['example.com', 'example.com.'],
    [' \u00a0Example.COM.\u200b\r\n', 'Example.COM.'],
    ['"example.com"', 'example.com.'],
    ['.', '.'],
    ['Bücher.example', 'xn--bcher-kva.example.'],
    ['BU\u0308CHER。example', 'xn--bcher-kva.example.'],
    ['ｅｘａｍｐｌｅ．ｃｏｍ', 'example.com.'],
    ['_dmarc.faß.de', '_dmarc.xn--fa-hia.de.'],
    ['*.example', '*.example.'],
    ['0/25.2.0.192.in-addr.arpa', '0/25.2.0.192.in-addr.arpa.'],
    ['a\\.b.example', 'a\\.b.example.'],
    ['a\\032b\\ c\\065\\\\.example', 'a\\032b\\032cA\\\\.example.'],
    ['example\\.', 'example\\..'],
    ['https://user:pw@www.example.com:8443/a.b?q=1#x', 'www.example.com.'],
    ['HTTP://b%C3%BCcher.example', 'xn--bcher-kva.example.'],
    ['example.com/path', 'example.com.'],
    ['example.com:443', 'example.com.'],
    ['192.0.2.1.', '192.0.2.1.'],
    [LONGEST, `${LONGEST}.`],
  ])('%j is %s', (input, name) => expect(parseQueryName(input, 'A')).toBe(name));

  test.each([
    ['192.0.2.1', '1.2.0.192.in-addr.arpa.'],
    ['http://192.0.2.1:80/', '1.2.0.192.in-addr.arpa.'],
    ['[2001:DB8::1]', `1.${'0.'.repeat(23)}8.b.d.0.1.0.0.2.ip6.arpa.`],
  ])('%s with PTR is its reverse name', (input, name) => expect(parseQueryName(input, 'PTR')).toBe(name));

  test.each([
    ['  ', /Enter a domain name/],
    ['a..b', /empty label/],
    ['.a', /empty label/],
    [`${'a'.repeat(64)}.example`, /64 characters long; the limit is 63/],
    [`${'ü'.repeat(60)}.example`, /limit is 63/],
    [`${LONGEST}a`, /254 characters long; the limit is 253/],
    ['a b.example', /contains a space/],
    ['a\x1b.example', /control character/],
    ['a\\256.example', /three digits/],
    ['a\\1.example', /three digits/],
    ['example\\', /backslash/],
    ['a\u05d0.example', /not a valid international name/],
    ['192.0.2.1', /Choose type PTR/],
    ['a'.repeat(1e6), /too long/],
  ])('case %# is refused with its cause', (input, message) =>
    expect(() => parseQueryName(input, 'A')).toThrow(message),
  );
});

test('types are taken by name or number', () => {
  expect([' aaaa', 'type28', '65280', 'any', 'apl'].map(parseQueryType)).toEqual([
    'AAAA',
    'AAAA',
    'TYPE65280',
    'ANY',
    'TYPE42',
  ]);
  expect(() => parseQueryType('AAA')).toThrow(/not a record type/);
  expect(() => parseQueryType('TYPE65536')).toThrow(/at most 65535/);
  expect(() => parseQueryType('axfr')).toThrow(/zone transfer/);
});

describe('servers', () => {
  test.each([
    [' 192.0.2.53 ', { address: '192.0.2.53' }],
    ['192.0.2.53:5353', { address: '192.0.2.53', port: 5353 }],
    ['@192.0.2.53#5353', { address: '192.0.2.53', port: 5353 }],
    ['[::1]', { address: '::1' }],
    ['[2001:DB8:0::1]:853', { address: '2001:db8::1', port: 853 }],
    ['fe80::1%en0', { address: 'fe80::1%en0' }],
    ['tls://DNS.Example.:853', { hostname: 'dns.example', port: 853 }],
  ])('host %j', (input, host) => expect(parseHost(input)).toEqual(host));

  test.each(['', '192.0.2.256', '192.0.2', '192.0.2.053', '1::2::3', 'a/b', 'a b', 'a:70000'])(
    'host %j is refused',
    (input) => {
      expect(() => parseHost(input)).toThrow(/address|host name|space|port/);
    },
  );

  test('ports and timeouts keep to their ranges', () => {
    expect([parsePort(' 65535 '), parseTimeout('30'), parseTimeout('1.5 s')]).toEqual([65535, 30, 1.5]);
    ['0', '70000', '5e1', ''].forEach((text) => expect(() => parsePort(text)).toThrow(/1 to 65535/));
    ['0', '31', 'soon'].forEach((text) => expect(() => parseTimeout(text)).toThrow(/1 to 30/));
  });

  test('a DoH URL may be a template, and must be https', () => {
    expect(parseDohUrl('HTTPS://DNS.example/q{?dns}')).toEqual({
      url: 'https://dns.example/q',
      host: 'dns.example',
      port: 443,
    });
    expect(parseDohUrl('https://[::1]:8443')).toEqual({
      url: 'https://[::1]:8443/',
      host: '::1',
      port: 8443,
    });
    expect(() => parseDohUrl('http://dns.example/')).toThrow(/https/);
    expect(() => parseDohUrl('https://dns.example/{name}')).toThrow(/braces/);
  });
});

describe('trust anchors', () => {
  const [left, right] = ['AB'.repeat(28), 'CD'.repeat(4)];
  test.each([
    `Example. IN DS 1 13 2 ${left}${right}`,
    `; <<>> DiG\r\n;example. IN DS\r\nexample.\t86400\tIN\tDS\t1 13 2 ${left} ${right}\r\nexample. 1 IN RRSIG DS 8\r\n`,
    `example 300 ds 1 13 2 (\n  ${left.toLowerCase()} ; digest\n  ${right} )`,
  ])('%j is read', (text) => {
    expect(parseTrustAnchors(text)).toEqual([
      { owner: 'example.', keyTag: 1, algorithm: 13, digestType: 2, digest: left + right },
    ]);
  });

  test('a bad file names its line', () => {
    expect(() => parseTrustAnchors('\n. IN DNSKEY 257 3 8 AwEA')).toThrow(/Line 2: expected a DS/);
    expect(() => parseTrustAnchors(`. IN DS 1 8 2 ${left}`)).toThrow(/56 hex digits/);
    expect(() => parseTrustAnchors('; nothing')).toThrow(/no DS record/);
  });
});
