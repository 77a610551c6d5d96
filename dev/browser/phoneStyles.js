// react-native-safe-area-context measures the padding of an element styled with
// env(safe-area-inset-*), which is 0 in a desktop browser. These rules substitute an iPhone's
// insets: a status bar on short screens, and a notch and home indicator on tall ones.
const PHONE_STYLES = `
  body > [style*='safe-area-inset-top'] { padding: 20px 0 0 !important; }
  @media (min-height: 800px) {
    body > [style*='safe-area-inset-top'] { padding: 47px 0 34px !important; }
  }
  html, body, #root { height: 100%; }
  body { margin: 0; overflow: hidden; }
  #root { display: flex; }
  * { scrollbar-width: none; }
  input, textarea { outline: none; }
`;

export const applyPhoneStyles = () => {
  const styleElement = document.createElement('style');
  styleElement.textContent = PHONE_STYLES;
  document.head.append(styleElement);
};
