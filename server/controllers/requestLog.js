/** One line a request. It names the route and never the address, which may hold a code or a fix link. */
export const logRequests = (log) => (req, res, next) => {
  const startedAt = performance.now();
  res.once('finish', () =>
    log.info({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms: Math.round(performance.now() - startedAt),
      userId: res.locals.userId,
    }),
  );
  next();
};
