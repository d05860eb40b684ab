import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';

function omitNullMembers(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(omitNullMembers);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, member]) => member !== null)
      .map(([key, member]) => [key, omitNullMembers(member)]),
  );
}

/**
 * Returns the exact text that a digest covers: RFC 8785 JSON without null members, so that a later
 * optional field changes no existing digest.
 */
export function serializeDigestContent(content: object): string {
  return canonicalize(omitNullMembers(content)) as string;
}

/** Returns the lowercase hex SHA-256 of `serializeDigestContent(content)`. */
export function calculateDigest(content: object): string {
  return bytesToHex(sha256(utf8ToBytes(serializeDigestContent(content))));
}
