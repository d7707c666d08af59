import { canSendToken, listHubOrigins } from './address';

const NODE_URL = URL;
// The implementation that Expo installs as the global `URL` on iOS and Android.
const EXPO_URL = jest.requireActual('whatwg-url-minimum').URL;

describe.each([
  ['Node', NODE_URL],
  ['Expo', EXPO_URL],
])('with the URL class of %s', (_runtime, urlClass) => {
  beforeAll(() => void Object.assign(globalThis, { URL: urlClass }));
  afterAll(() => void Object.assign(globalThis, { URL: NODE_URL }));

  it.each([
    ['homeassistant.local:8123', ['http://homeassistant.local:8123']],
    [' HTTP://HomeAssistant.LOCAL:8123/ ', ['http://homeassistant.local:8123']],
    ['http://192.168.1.20:8123/lovelace/0?edit=1#top', ['http://192.168.1.20:8123']],
    ['192.168.1.20', ['http://192.168.1.20:8123', 'http://192.168.1.20']],
    ['Homeassistant/', ['http://homeassistant:8123', 'http://homeassistant']],
    ['fd00::20', ['http://[fd00::20]:8123', 'http://[fd00::20]']],
    ['[fd00::20]:8123', ['http://[fd00::20]:8123']],
    ['hub.lan:80', ['http://hub.lan']],
    ['http://hub.lan/lovelace/0', ['http://hub.lan', 'http://hub.lan:8123']],
    ['https://hub.lan:8123', ['https://hub.lan:8123']],
    ['hub.example.com', ['https://hub.example.com', 'https://hub.example.com:8123']],
    ['hub.example.com:8123', ['https://hub.example.com:8123']],
  ])('resolves %j to %j', (address, expectedOrigins) => {
    expect(listHubOrigins(address)).toEqual(expectedOrigins);
  });

  it.each([
    '',
    'http://',
    'home assistant',
    'ftp://hub.local',
    'hub.local:99999',
    'hub..local',
    '192.168.1.999',
    '192,168,1,20',
    'hub.local@example.com',
    `header.${'a'.repeat(100)}.signature`,
  ])('lists no origin for %j', (address) => {
    expect(listHubOrigins(address)).toEqual([]);
  });

  it.each([
    'homeassistant',
    'hub.local',
    'hub.local.',
    'hub.lan',
    'hub.home.arpa',
    '10.0.0.2',
    '127.0.0.1',
    '172.16.0.2',
    '172.31.255.2',
    '192.168.1.20',
    '169.254.10.2',
    '[::1]',
    '[fd12:3456::2]',
    '[fe80::2]',
  ])('allows an unencrypted token to %s', (host) => {
    expect(canSendToken(`http://${host}:8123`)).toBe(true);
  });

  it.each([
    'example.com',
    'com.',
    'hub.local.example.com',
    'hub.milan',
    '10.0.0.2.example.com',
    '172.15.0.2',
    '172.32.0.2',
    '100.64.0.2',
    '203.0.113.2',
    '3405803778',
    '010.0.0.2',
    '[2001:db8::2]',
    '[fd::2]',
    '[::ffff:203.0.113.2]',
  ])('requires encryption for %s', (host) => {
    expect(canSendToken(`http://${host}:8123`)).toBe(false);
    expect(canSendToken(`https://${host}:8123`)).toBe(true);
  });
});
