export function getFirstName(name) {
  return name.split(' ')[0];
}

export function getInitials(name) {
  const words = name.split(' ').filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => Array.from(word)[0].toUpperCase()).join('');
}
