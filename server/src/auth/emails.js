export function normaliseEmail(email) {
  return email.trim().toLowerCase();
}
