const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/**
 * Returns the first letter of the first and last words of `name`. A name without letters or digits
 * yields its first code point, so a surrogate pair is never split.
 */
const getInitials = (name) => {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_OR_DIGIT) ?? []);
  if (letters.length === 0) return Array.from(name.trim())[0] ?? '';

  return (letters.length > 1 ? letters[0] + letters[letters.length - 1] : letters[0]).toUpperCase();
};

export default getInitials;
