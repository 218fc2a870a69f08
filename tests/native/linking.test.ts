/** What a compiler, a linker or the first launch would find: names that one language uses and another must define. */
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { BRAND } from '@/constants/palette';
import { PARK_HERE } from '@/constants/wording';

import { ANDROID_MODULE, filesIn, linkedModules, matchesIn, read, ROOT } from './support';

const bindings = read(ROOT, 'modules/phone/index.ts');

/** Each native module's name, with the functions that TypeScript calls on it. */
const expected = (otherSystem) =>
  Object.fromEntries(
    [...bindings.matchAll(/(\/\*\* .* \*\/\n)?export const \w+ = \(\): (\w+) => requireNativeModule\('(\w+)'\)/g)]
      .filter(([, comment]) => !comment?.includes(`${otherSystem} only`))
      .map(([, , type, name]) => [
        name,
        matchesIn(bindings.match(new RegExp(`interface ${type} {[^]*?\n}`))[0], /^ {2}(\w+)\(/gm),
      ]),
  );

describe.each([
  ['apple', 'Android', (name) => path.join(ROOT, 'modules/phone/ios', `${name}.swift`)],
  ['android', 'iOS', (name) => path.join(ANDROID_MODULE, 'java', `${name.replaceAll('.', '/')}.kt`)],
])('autolinking for %s', (platform, otherSystem, sourceOf) => {
  const linked = linkedModules(ROOT, platform);
  const packages = linked.map(({ packageName }) => packageName);

  test('finds our modules, and they define what TypeScript calls', () => {
    const ours = linked.find(({ packageName }) => packageName === 'phone');
    const classes = (ours.modules ?? ours.projects[0].modules).map((entry) => entry.class ?? entry.classifier);
    const defined = classes.map((name) => {
      const source = read(sourceOf(name));
      expect(source).toMatch(new RegExp(`class ${name.split('.').pop()} ?: Module`));
      return [matchesIn(source, /\bName\("(\w+)"\)/g)[0], matchesIn(source, /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g)];
    });
    expect(Object.fromEntries(defined)).toEqual(expected(otherSystem));
  });

  test('finds the libraries, and no update service', () => {
    const libraries = ['camera', 'file-system', 'iap', 'location', 'notifications', 'sqlite'];
    expect(packages).toEqual(expect.arrayContaining(libraries.map((name) => `expo-${name}`)));
    expect(packages.includes('expo-widgets')).toBe(platform === 'apple');
    expect(packages).not.toContain('expo-updates');
  });
});

describe("Android's resources", () => {
  const xmlFiles = filesIn(ANDROID_MODULE, '.xml');
  const xml = xmlFiles.map((file) => read(file)).join('\n');
  const kotlin = filesIn(ANDROID_MODULE, '.kt')
    .map((file) => read(file))
    .join('\n');

  test.each(xmlFiles.map((file) => path.relative(ANDROID_MODULE, file)))('%s is well formed', async (file) => {
    expect(Object.keys(await XML.parseXMLAsync(read(ANDROID_MODULE, file)))).toHaveLength(1);
  });

  test('define every name that is used', () => {
    const defined = [
      ...xmlFiles.map((file) => `${path.basename(path.dirname(file))}/${path.basename(file, '.xml')}`),
      ...matchesIn(xml, /"@\+(id\/\w+)"/g),
      ...matchesIn(xml, /<((?:color|string|style) name="\w+)"/g).map((tag) => tag.replace(' name="', '/')),
    ];
    const used = [
      ...matchesIn(xml, /[">]@(\w+\/\w+)/g),
      ...matchesIn(kotlin, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ];
    expect(used.length).toBeGreaterThan(20);
    expect(used.filter((name) => !defined.includes(name))).toEqual([]);
  });

  test('declare only components that exist', () => {
    const components = matchesIn(xml, /android:name="jp\.parkingmemo\.phone\.(\w+)"/g);
    expect(matchesIn(kotlin, /^class (\w+) : (?:Activity|AppWidgetProvider)\(/gm).sort()).toEqual(components.sort());
  });

  test('lay the widget out in views that a launcher can draw', () => {
    const layouts = filesIn(path.join(ANDROID_MODULE, 'res/layout'), '.xml').map((file) => read(file));
    const views = new Set(matchesIn(layouts.join(''), /<(\w[\w.]*)/g));
    expect([...views].sort()).toEqual(['Chronometer', 'ImageView', 'LinearLayout', 'TextView']);
  });

  test("use the app's palette and wording", () => {
    const colors = [...xml.matchAll(/<color name="parking_(\w+)">(.*)</g)].map(([, name, value]) => [
      name.replace('_', '-'),
      value,
    ]);
    expect(colors).toHaveLength(5);
    expect(BRAND).toMatchObject(Object.fromEntries(colors));
    expect(xml).toContain(`<string name="parking_park_here">${PARK_HERE}<`);
  });
});
