import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { v5 as referenceUuidV5 } from 'uuid';
import { computeSha1 as computePortableSha1 } from '../uuid/sha1.js';
import { computeSha1 as computeNodeSha1 } from '../uuid/sha1.node.js';
import { deriveUuidV5 } from '../uuid/v5.js';

const unicodeText = fc.string({ unit: 'grapheme' });

test('deriveUuidV5 agrees with the uuid package', () => {
  const property = fc.property(unicodeText, fc.uuid(), (name, namespace) =>
    assert.equal(deriveUuidV5(name, namespace), referenceUuidV5(name, namespace)),
  );
  fc.assert(property, { seed: 1 });
});

test('the app and the server compute the same SHA-1', () => {
  const property = fc.property(fc.uint8Array(), unicodeText, (prefixBytes, text) =>
    assert.equal(computePortableSha1(prefixBytes, text), computeNodeSha1(prefixBytes, text)),
  );
  fc.assert(property, { seed: 1 });
});
