/**
 * expo-router decodes the query of a `wagalong://` link twice, which turns the "+" of an email
 * address into a space. It decodes the query of a path once.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace('wagalong://sign-in-code?', '/sign-in-code?');
}
