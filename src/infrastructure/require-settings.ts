/** Returns `settings` if every value is set. Otherwise throws an error that names each missing variable. */
export function requireSettings<Name extends string>(settings: Record<Name, string | undefined>): Record<Name, string> {
  const missingNames = Object.entries<string | undefined>(settings)
    .filter(([, value]) => !value?.trim())
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
  }
  return settings as Record<Name, string>;
}
