import { Linter } from 'eslint';
import eslintConfig from '../../eslint.config';

const importConfigs = eslintConfig.filter(({ rules }) => rules?.['no-restricted-imports']);

function isImportAllowed(directory: string, specifier: string) {
  return new Linter().verify(`import '${specifier}';`, importConfigs, `${directory}/module.js`).length === 0;
}

it.each([
  ['src/domain', '@application/session/user-session', false],
  ['src/domain', 'react-native', false],
  ['src/application', '../infrastructure/device/share-gateway', false],
  ['src/infrastructure', '@application/session/user-session', false],
  ['src/infrastructure', '@application/ports/clock', true],
  ['src/presentation', '@infrastructure/device/share-gateway', false],
  ['src/presentation', '../../dev/seed', false],
  ['functions/src', '@dev/seed', false],
  ['functions/src', '@domain/limits', true],
])('in %s, importing %s is allowed: %s', (directory, specifier, expected) => {
  expect(isImportAllowed(directory, specifier)).toBe(expected);
});
