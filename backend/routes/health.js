export default [
  {
    method: 'get',
    path: '/health',
    access: 'public',
    // Every route answers 503 until then, and while the database is away.
    summary: '200 once orders can be taken',
    handle: (ctx) => ({ ok: true, role: ctx.config.role }),
  },
];
