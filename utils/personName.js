/** Returns the name to show for a person or membership, which has none until its owner gives one. */
export function getPersonName({ displayName, email }) {
  return displayName || email;
}
