import { execFileSync } from 'node:child_process';
import { LIGHT_COLORS } from '@fullchair/domain';
import { Platform } from 'react-native';

// NativeWind uses a different Tailwind preset for phones than for the web.
const NATIVE_CSS = execFileSync('npx', ['tailwindcss', '--input', 'src/global.css'], {
  cwd: 'apps/mobile',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

function listDeclarations(className: string) {
  const rules = NATIVE_CSS.matchAll(new RegExp(`^\\.${className} {([^}]*)}`, 'gm'));
  return [...rules].map(([, declarations]) => declarations.trim());
}

test.each([
  ['font-serif', 'Fraunces'],
  ['font-sans', 'DMSans'],
  ['font-strong', 'DMSansSemiBold'],
])('%s is %s', (className, fontFamily) => {
  expect(listDeclarations(className)).toEqual([`font-family: ${fontFamily};`]);
});

test('no border colour class also sets a width', () => {
  const declarations = Object.keys(LIGHT_COLORS).flatMap((name) =>
    listDeclarations(`border-${name}`),
  );

  expect(declarations).toContain('border-color: var(--divider);');
  expect(declarations.join()).not.toContain('width');
});
