/* The colours are the app's palette, which Panel sets as variables. */

.dev-page {
  --phone-height: min(844px, 100vh - 56px);
  box-sizing: border-box;
  display: grid;
  grid-template: 'phone guide' auto 'phone controls' 1fr / auto 360px;
  justify-content: center;
  gap: 12px 40px;
  width: 100%;
  padding: 20px;
  overflow-y: auto;
  color: var(--text);
  color-scheme: light dark;
  background: var(--well);
  font:
    14px/20px system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.dev-phone {
  grid-area: phone;
  position: sticky;
  top: 0;
  align-self: start;
}

.dev-phone iframe {
  display: block;
  width: 390px;
  height: var(--phone-height);
  border: 8px solid var(--scrim);
  border-radius: 32px;
  background: var(--background);
  box-shadow: 0 16px 40px var(--shadow);
}

.dev-guide,
.dev-controls {
  display: grid;
  align-content: start;
  gap: 12px;
}

.dev-guide {
  grid-area: guide;
}

.dev-controls {
  grid-area: controls;
}

@media (min-width: 1240px) {
  .dev-page {
    grid-template: 'guide phone controls' auto / 340px auto 360px;
    align-content: safe center;
    column-gap: 36px;
  }
}

.dev-masthead h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 4px 0 0;
  font-size: 28px;
}

.dev-masthead img {
  width: 48px;
}

.dev-masthead small {
  color: var(--brand);
  font-size: 14px;
  letter-spacing: 0.2em;
}

.dev-masthead p {
  margin: 12px 0 0;
  color: var(--muted);
}

.dev-masthead .dev-notice {
  padding: 12px 16px;
  border-radius: 12px;
  color: var(--soon);
  background: var(--soonTint);
}
