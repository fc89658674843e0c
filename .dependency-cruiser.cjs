const tests = '\\.(test|stories)\\.tsx?$|(^|/)test/';
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: tests },
  to,
});

module.exports = {
  forbidden: [
    forbid('no-circles', '.', { circular: true }),
    forbid('domain-stands-alone', '^domain/', {
      path: '^(app|server|packages)/',
    }),
    forbid('domain-does-no-io', '^domain/', { dependencyTypes: ['core'] }),
    forbid('packages-use-only-domain', '^packages/', {
      path: '^(app|server)/',
    }),
    forbid('app-apart-from-server', '^app/', { path: '^server/' }),
    forbid('server-apart-from-app', '^server/', { path: '^app/' }),
    forbid('kit-knows-no-feature', '^app/src/(components|theme)/', {
      path: '^app/src/(features|db|store)/',
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${__dirname}/app/tsconfig.json` },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
