import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'outing-export-'));

beforeAll(() => {
  const options = [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  // Jest's NODE_ENV would make Babel compile for tests.
  execFileSync('npx', ['expo', 'export', ...options], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
}, 900_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function listSources() {
    const [mapPath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.map`);
    return JSON.parse(readFileSync(mapPath, 'utf8')).sources;
  }

  test('contains the device adapters', () => {
    expect(listSources()).toContain('/services/adapters/deviceServices.ts');
  });

  test('contains no development, test or web code', () => {
    const forbiddenPath =
      /^\/(dev|test|bench|scripts)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom|rrule)/;
    expect(listSources().filter((source) => forbiddenPath.test(source))).toEqual([]);
  });
});
