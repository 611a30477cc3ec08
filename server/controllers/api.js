import { parseInput, Problem } from '@toeboard/core/problems.js';
import cookieParser from 'cookie-parser';
import { omitBy } from 'es-toolkit';
import { Router } from 'express';
import { authenticate } from '../logic/sessions.js';
import { readJson, readUpload } from './bodies.js';
import { notFound } from './errors.js';

/**
 * @typedef {object} Route
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path Under /api.
 * @property {string} summary
 * @property {'public' | 'user' | 'admin'} access
 * @property {import('zod').ZodType} [params]
 * @property {import('zod').ZodType} [query]
 * @property {import('zod').ZodType} [body]
 * @property {{ maxBytes: number }} [upload] The body is multipart, with a field `file`.
 * @property {string} [produces] The handler writes a reply of this type itself.
 * @property {(request: object) => unknown} handle Its value is sent as JSON; none gives a 204.
 */

async function admit(services, access, req) {
  if (access === 'public') return null;
  const [, token = ''] = /^Bearer (.+)$/i.exec(req.get('Authorization')) ?? [];
  const user = await authenticate(services, token);
  if (access !== 'user' && user.role !== 'admin') throw new Problem('forbidden');
  return user;
}

function parseParams(schema, params) {
  const parsed = schema.safeParse(params);
  if (!parsed.success) throw new Problem('not_found');
  return parsed.data;
}

/** `?status=` asks for no status in particular. */
const withoutBlanks = (query) => omitBy(query, (value) => value === '');

async function answer(services, route, req, res) {
  // A body is read only once its sender has been let in.
  const user = await admit(services, route.access, req);
  res.locals.userId = user?.id;
  const params = route.params && parseParams(route.params, req.params);
  const query = route.query && parseInput(route.query, withoutBlanks(req.query));
  if (route.upload) await readUpload(req, res, route.upload);
  else if (route.body) await readJson(req, res);
  const body = route.body && parseInput(route.body, req.body ?? {});
  // `req` outlives the response until a major garbage collection, so release the raw body now.
  req.body = undefined;

  const result = await route.handle({
    services,
    user,
    params,
    query,
    body,
    file: req.file,
    req,
    res,
  });
  if (route.produces) return;
  if (result === undefined) res.status(204).end();
  else res.json(result);
}

/** @param {Route[]} routes */
export function createApi(services, routes) {
  const api = Router();
  api.use((_req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
  api.use('/auth', cookieParser());
  for (const route of routes) {
    api[route.method](route.path, (req, res) => answer(services, route, req, res));
  }
  return api.use(notFound);
}
