import { assertBytecodeSize, assertProductionModules } from './bundleChecks';

function createBundle(overrides) {
  return { name: 'ios', byteCount: 1000, modulePaths: ['/index.ts'], ...overrides };
}

describe('assertProductionModules', () => {
  test.each(['/dev/fakeBilling.ts', 'dev/fakeBilling.ts'])('rejects module %s', (modulePath) => {
    const bundle = createBundle({ modulePaths: ['/index.ts', modulePath] });

    expect(() => assertProductionModules(bundle, 'index.ts')).toThrow('dev/fakeBilling.ts');
  });

  test("accepts a dependency's own dev directory", () => {
    const bundle = createBundle({ modulePaths: ['/index.ts', '/node_modules/a/dev/index.js'] });

    expect(() => assertProductionModules(bundle, 'index.ts')).not.toThrow();
  });

  test('rejects paths that are not relative to the repository root', () => {
    const bundle = createBundle({ modulePaths: ['/ttobak/index.ts', '/ttobak/dev/index.ts'] });

    expect(() => assertProductionModules(bundle, 'index.ts')).toThrow('entry point');
  });
});

describe('assertBytecodeSize', () => {
  test('accepts 8 MB', () => {
    expect(() => assertBytecodeSize(createBundle({ byteCount: 8_000_000 }))).not.toThrow();
  });

  test('rejects more than 8 MB', () => {
    expect(() => assertBytecodeSize(createBundle({ byteCount: 8_010_000 }))).toThrow(
      'The ios bytecode is 8.01 MB',
    );
  });
});
