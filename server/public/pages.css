:root {
  color-scheme: light dark;
  --primary: #7c3aed;
  --on-primary: #ffffff;
  --primary-tint: #f5f3ff;
  --tonal: #ede9fe;
  --background: #f9fafb;
  --surface: #ffffff;
  --border: #e5e7eb;
  --outline: #6b7280;
  --text: #1f2937;
  --secondary-text: #4b5563;
  --success: #047857;
  --success-tint: #ecfdf5;
  --warning: #b45309;
  --warning-tint: #fffbeb;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #b9a2fc;
    --on-primary: #2e1065;
    --primary-tint: #2e2552;
    --tonal: #3b2f6b;
    --background: #111827;
    --surface: #1f2937;
    --border: #374151;
    --outline: #aab2bf;
    --text: #f9fafb;
    --secondary-text: #aab2bf;
    --success: #6ee7b7;
    --success-tint: #10352c;
    --warning: #fcd34d;
    --warning-tint: #3a2e12;
    --danger: #fca5a5;
  }
}

* {
  box-sizing: border-box;
}

html {
  min-height: 100%;
  background: radial-gradient(circle at 100% 0, var(--tonal) 199px, transparent 200px) no-repeat
    var(--background);
}

body {
  max-width: 480px;
  margin: 0 auto;
  padding: clamp(24px, 7vh, 72px) 20px 24px;
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

body.wide {
  max-width: 720px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 20px;
  font-size: 1.25rem;
  font-weight: 700;
}

main {
  padding: clamp(20px, 6vw, 32px);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.outcome {
  text-align: center;
}

.icon {
  width: 80px;
  height: 80px;
  margin: 8px 0 12px;
  padding: 20px;
  border-radius: 50%;
  background: var(--warning-tint);
  fill: none;
  stroke: var(--warning);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-check {
  background: var(--success-tint);
  stroke: var(--success);
}

h1 {
  margin: 0;
  font-size: 1.5rem;
  line-height: 1.3;
}

h2 {
  margin: 24px 0 0;
  font-size: 1.125rem;
}

p,
ul {
  margin: 8px 0 0;
  color: var(--secondary-text);
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 6px;
}

li::marker {
  color: var(--primary);
}

dl {
  margin: 20px 0 0;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--primary-tint);
  font-size: 0.875rem;
}

dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  padding: 6px 0;
}

dt {
  flex: none;
  color: var(--secondary-text);
}

dd {
  margin: 0;
  font-weight: 600;
  text-align: right;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.button {
  display: block;
  width: 100%;
  margin-top: 24px;
  padding: 14px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.tonal {
  background: var(--tonal);
  color: var(--primary);
}

.button.destructive {
  background: #dc2626;
  color: #ffffff;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active,
.button:disabled {
  opacity: 0.7;
}

.link {
  display: block;
  margin-top: 8px;
  padding: 10px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 20px;
  font-size: 0.875rem;
}

.divider::before,
.divider::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--border);
}

.field {
  position: relative;
  margin-top: 24px;
}

.field label {
  position: absolute;
  top: -0.75em;
  left: 12px;
  padding: 0 4px;
  background: var(--surface);
  color: var(--secondary-text);
  font-size: 0.75rem;
}

.field input {
  width: 100%;
  padding: 14px 16px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: transparent;
  color: inherit;
  font: inherit;
  outline-offset: -1px;
}

.field p {
  margin: 4px 0 0;
  font-size: 0.875rem;
}

.field input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field .error {
  color: var(--danger);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: 12px;
  font-size: 0.875rem;
}

footer a {
  padding: 12px;
  color: var(--secondary-text);
}
