// On a phone, a link page hands over to the app at once. Elsewhere the page stays usable.
const appLink = document.querySelector('a[data-opens-automatically]');
if (appLink && !appLink.protocol.startsWith('http') && matchMedia('(pointer: coarse)').matches) {
  location.assign(appLink.href);
}

// A second submission would use the link again, and replace the success page with an error.
const form = document.querySelector('form');
if (form) {
  const submitButton = form.querySelector('button');
  form.addEventListener('submit', () => (submitButton.disabled = true));
  addEventListener('pageshow', () => (submitButton.disabled = false));
}
