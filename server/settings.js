// The environment's settings, checked before anything starts. An empty one counts as unset.
import { isIP } from 'node:net';

const PRIVATE_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const isRange = (text) => PRIVATE_RANGES.includes(text) || isIP(text.split('/')[0]);

function operatorToken(value) {
  // A header carries nothing else intact, so such a token could never be matched.
  if (/[^ -~]/.test(value)) throw new Error('OPERATOR_TOKEN must be printable ASCII, without accents');
  return value;
}

function recognizePerMinute(value) {
  if (!/^\d+$/.test(value)) throw new Error('RECOGNIZE_PER_MINUTE must be a whole number, or 0 for no limit');
  return Number(value);
}

// Trusting every hop would let a caller choose its own address, so a plain yes means a private proxy.
function trustProxy(value) {
  if (/^(false|no|0)$/i.test(value)) return false;
  if (/^(true|yes|1)$/i.test(value)) return PRIVATE_RANGES.join();
  if (!value.split(/\s*,\s*/).every(isRange))
    throw new Error("TRUST_PROXY must be true, or the proxies' addresses or ranges");
  return value;
}

export function serverSettings(env) {
  const read = (name, parse) => (env[name]?.trim() ? parse(env[name].trim()) : undefined);
  return {
    operatorToken: read('OPERATOR_TOKEN', operatorToken),
    recognizePerMinute: read('RECOGNIZE_PER_MINUTE', recognizePerMinute),
    trustProxy: read('TRUST_PROXY', trustProxy),
  };
}
