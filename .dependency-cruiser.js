const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('contract-stands-alone', { path: '^contract/' }, { path: '^(backend|frontend)/' }),
    forbid('backend-knows-no-app', { path: '^backend/' }, { path: '^frontend/' }),
    forbid('app-knows-no-backend', { path: '^frontend/' }, { path: '^backend/' }),
    forbid(
      'production-knows-no-demo',
      { path: '^backend/src/production\\.ts$' },
      { path: '^backend/src/demo/', reachable: true },
    ),
    forbid(
      'screens-use-hooks',
      { path: '^frontend/(app|components)/' },
      { path: '^frontend/data/' },
    ),
    forbid(
      'kit-knows-no-feature',
      { path: '^frontend/components/kit/' },
      { path: '^frontend/(app|hooks|components/(?!kit/))' },
    ),
    forbid(
      'hooks-know-no-screens',
      { path: '^frontend/(hooks|data|stores|forms)/' },
      { path: '^frontend/(app/|components/(?!kit/))', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'data-knows-no-hooks',
      { path: '^frontend/(data|stores)/' },
      { path: '^frontend/(hooks|forms)/' },
    ),
    // Without this, a broken alias would hide every import from the rules above.
    forbid('imports-resolve', {}, { path: '^(@/|@diwan/|\\.)', couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/(test|dist|ios|android|\\.expo|node_modules)/|\\.test\\.ts$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
