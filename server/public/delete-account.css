:root {
  color-scheme: dark;
  --background: #121316;
  --surface: #1e2026;
  --border: #2a2d35;
  --text: #f5f6f8;
  --muted: #a6acb8;
  --primary: #ffd23f;
  --success: #3ddc84;
  --danger: #ff7070;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 1rem;
  background: var(--background);
  color: var(--muted);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
label {
  color: var(--text);
  font-weight: 600;
}

h1 {
  margin: 0;
  font-size: 1.5rem;
}

h2 {
  font-size: 1rem;
}

ul {
  padding-left: 1.25rem;
}

.brand {
  margin-bottom: 0;
  color: var(--primary);
  font-weight: 800;
}

.step {
  margin: 1.5rem 0;
  padding: 1rem;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

#result-step {
  color: var(--success);
  font-weight: 600;
  outline: none;
}

[role='alert'] {
  margin: 0.5rem 0 0;
  color: var(--danger);
}

input,
button {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  margin-top: 0.5rem;
  padding: 0 0.75rem;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid var(--muted);
  background: var(--background);
  color: var(--text);
}

button {
  border: 0;
  background: var(--primary);
  color: var(--background);
  font-weight: 600;
  cursor: pointer;
}

button.destructive {
  background: var(--danger);
}

button.secondary {
  background: var(--border);
  color: var(--text);
}

button:active,
button:disabled {
  opacity: 0.6;
}
