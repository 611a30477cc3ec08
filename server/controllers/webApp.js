import path from 'node:path';
import express, { Router } from 'express';

const BUILD = path.join(import.meta.dirname, '../../mobile/dist');
const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;

function setCaching(res, file) {
  const isImmutable = NAMED_BY_CONTENT.test(path.basename(file));
  res.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves what `npm run build` made. Every screen's address gives the app; a missing file does not. */
export const serveWebApp = (root = BUILD) =>
  Router()
    .use(express.static(root, { setHeaders: setCaching, redirect: false }))
    .get('/{*screen}', (req, res, next) => {
      if (path.extname(req.path)) return next();
      setCaching(res, 'index.html');
      return res.sendFile('index.html', { root });
    });
