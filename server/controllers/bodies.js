import { promisify } from 'node:util';
import { BOUNDS } from '@toeboard/core/bounds.js';
import { invalidField, Problem } from '@toeboard/core/problems.js';
import express from 'express';
import multer from 'multer';

const tooLarge = (what, maxBytes) =>
  new Problem('too_large', { message: `${what} can be at most ${maxBytes / 2 ** 20} MB.` });

const unreadable = (format) =>
  new Problem('invalid', { message: `The request could not be read as ${format}.` });

const parseJson = promisify(express.json({ limit: BOUNDS.pushBytes }));

/** Fills in `req.body`. */
export async function readJson(req, res) {
  await parseJson(req, res).catch((error) => {
    throw error.status === 413 ? tooLarge('A request', BOUNDS.pushBytes) : unreadable('JSON');
  });
}

/** Fills in `req.file` from the multipart field `file`, and `req.body` from the other fields. */
export async function readMultipart(req, res, { maxBytes }) {
  const parse = multer({ limits: { fileSize: maxBytes, fields: 20 }, defParamCharset: 'utf8' });
  await promisify(parse.single('file'))(req, res).catch((error) => {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? tooLarge('A file', maxBytes)
      : unreadable('a form with one file');
  });
}

/** The same, where the file is required. */
export async function readUpload(req, res, limits) {
  await readMultipart(req, res, limits);
  if (!req.file) throw invalidField('file', 'Choose a file');
}
