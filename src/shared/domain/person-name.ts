export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** The first letters of the first and the last word. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
