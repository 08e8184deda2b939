import { darkColors, darkTones, lightColors, lightTones } from '../../src/theme/colors';
import { listFiles, readText } from './support/repository';

const swiftPaths = [...listFiles('modules', '.swift'), ...listFiles('targets', '.swift')];

// `swiftc -parse` accepts these names, but the iOS SDK rejects the first two, and the third removes
// the access that the bookmark exists for.
test.each([
  'withSecurityScope',
  'securityScopeAllowOnlyReadAccess',
  'withoutImplicitSecurityScope',
])('no source uses the bookmark option %s', optionName => {
  expect(swiftPaths.filter(path => readText(path).includes(optionName))).toEqual([]);
});

describe("the widget's theme", () => {
  const source = readText('targets/widget/Theme.swift').replaceAll('0x', '#');
  const colorPattern = String.raw`Color\(light: (#\w+), dark: (#\w+)\)`;
  const findDeclarations = pattern =>
    [...source.matchAll(new RegExp(`let (\\w+) = ${pattern}`, 'g'))].map(match => match.slice(1));

  test.each(findDeclarations(colorPattern))("has the app's color %s", (name, ...values) => {
    expect(values).toEqual([lightColors[name], darkColors[name]]);
  });

  test.each(
    findDeclarations(
      String.raw`Tone\(\s+background: ${colorPattern},\s+foreground: ${colorPattern}`,
    ),
  )("has the app's tone %s", (name, ...values) => {
    const [light, dark] = [lightTones[name], darkTones[name]];
    expect(values).toEqual([light.background, dark.background, light.foreground, dark.foreground]);
  });
});
