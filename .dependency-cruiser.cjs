const APP = '^apps/mobile/src';
const TESTS = '\\.test\\.tsx?$|/test/';
const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    rule('core-runs-everywhere', { path: '^packages/core/src', pathNot: TESTS }, { dependencyTypes: ['core'] }),
    rule('core-has-no-ui', { path: '^packages/core', pathNot: TESTS }, { path: '^apps/|node_modules/(react|expo)' }),
    rule('app-has-no-server', { path: APP, pathNot: TESTS }, { path: '^apps/(server|cli)' }),
    rule('server-has-no-app', { path: '^apps/(server|cli)' }, { path: '^apps/mobile' }),
    rule('server-has-no-command', { path: '^apps/server', pathNot: TESTS }, { path: '^apps/cli' }),
    rule('platform-is-lowest', { path: `${APP}/platform` }, { path: `${APP}/(ui|state|navigation|features|shell)` }),
    rule('ui-knows-no-state', { path: `${APP}/ui` }, { path: `${APP}/(state|navigation|features|shell)` }),
    rule('features-are-on-top', { path: `${APP}/(state|navigation)` }, { path: `${APP}/(features|shell)` }),
    rule('features-know-no-shell', { path: `${APP}/features`, pathNot: TESTS }, { path: `${APP}/shell` }),
    rule(
      'features-meet-at-index',
      { path: `${APP}/features/([^/]+)/` },
      { path: `${APP}/features/`, pathNot: `${APP}/features/($1/|[^/]+/index\\.ts$)` },
    ),
    rule('source-has-no-test-code', { path: '/src/', pathNot: TESTS }, { path: TESTS, pathNot: 'node_modules' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(android|ios|public)/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
