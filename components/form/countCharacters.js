/** Counts the Unicode code points of `text`, as the server's length limits do. */
const countCharacters = (text) => Array.from(text).length;

export default countCharacters;
