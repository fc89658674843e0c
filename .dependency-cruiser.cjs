const tests = '\\.(test|stories)\\.tsx?$|(^|/)test/';
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: tests },
  to,
});

// A feature may import only those named before it.
const featureOrder = {
  app: `session files photos sync cashiers card-devices receipts invoices police-register
    labels stock consignors payouts drawer payment sales till holds promotions lots
    stock-import consignor-import marketplace parcels pop-ups journal settings accounting
    reconciliation assistant find home more`,
  server: `accounts files mail photos write-outcomes server-status cashiers journal
    police-register items lots pop-ups consignors ledger promotions invoices card-requests
    sales holds receipts drawer payouts reconciliation card-devices bridge accounting
    consignor-import stock-import marketplace parcels team sync home assistant practice`,
};

const oneWay = Object.entries(featureOrder).flatMap(([side, order]) => {
  const names = order.split(/\s+/);
  const among = some => `^${side}/src/features/(${some.join('|')})/`;
  const any = among(['[^/]+']);
  return [
    forbid('feature-has-its-place', `(?!${among(names)})${any}`, {}),
    ...names.map((name, place) =>
      forbid('features-import-one-way', among([name]), {
        path: any,
        pathNot: among(names.slice(0, place + 1)),
      }),
    ),
  ];
});

module.exports = {
  forbidden: [
    ...oneWay,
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
